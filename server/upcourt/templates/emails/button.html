{% macro render_button(label, url, is_primary=true) %}
<a href="{{ url }}" class="{{ 'primary' if is_primary else 'neutral' }}" style="display:block;margin-top:12px;padding:12px 4px;border-radius:10px;font-weight:600;text-align:center;text-decoration:none;{{ 'background:#008236;color:#ffffff' if is_primary else 'background:#f3f4f6;color:#0a0a0a' }}">{{ label }}</a>
{% endmacro %}
