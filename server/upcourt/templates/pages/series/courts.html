<section class="courts">
  <h2>Week {{ page.event.week_number }} courts</h2>
  <p class="muted">{{ page.event.start_label }} · {{ page.event.venue_name }}</p>
  {% if page.event.is_cancelled %}
  <p class="notice error">This week is cancelled.</p>
  {% else %}
  {% for court in page.event.courts %}
  <article>
    <h3>Court {{ court.number }}</h3>
    <div class="court {{ page.sport }}">
      {% for side in court.sides %}
      <ul>
        {% for name in side %}
        <li{% if not name %} class="open"{% endif %}>{{ name or "Open spot" }}</li>
        {% endfor %}
      </ul>
      {% if loop.first %}<span class="net">v</span>{% endif %}
      {% endfor %}
    </div>
  </article>
  {% else %}
  <p class="notice">The courts appear here once a captain publishes them.</p>
  {% endfor %}
  {% endif %}
</section>
