<section class="standings">
  <h2>{{ "Final standings" if page.is_finished else "Standings" }}</h2>
  {% if page.standings | sum(attribute="played") %}
  <table>
    <thead>
      <tr>
        <th scope="col">#</th>
        <th scope="col" class="player">Player</th>
        <th scope="col">W–L</th>
        <th scope="col" class="detail">Sets</th>
        <th scope="col" class="detail">Games</th>
        <th scope="col">Pts</th>
      </tr>
    </thead>
    <tbody>
      {% for row in page.standings %}
      <tr>
        <td>{{ row.rank }}</td>
        <th scope="row" class="player">{{ row.display_name }}</th>
        <td class="muted">{{ row.won }}–{{ row.lost }}</td>
        <td class="muted detail">{{ row.sets_won }}–{{ row.sets_lost }}</td>
        <td class="muted detail">{{ row.games_won }}–{{ row.games_lost }}</td>
        <td class="points">{{ row.points }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% else %}
  <p class="muted">No results yet.</p>
  {% endif %}
</section>
