{% if store_links %}
<div class="stores">
  {% for link in store_links %}
  <a class="button" href="{{ link.url }}"><small>For {{ link.device_name }}</small> {{ link.store_name }}</a>
  {% endfor %}
</div>
{% endif %}
