{% macro render_button(label, url, is_primary=true) %}
<a href="{{ url }}" style="display:block;margin-top:12px;padding:12px 16px;border-radius:10px;font-weight:600;text-align:center;text-decoration:none;{{ 'background:#008236;color:#ffffff' if is_primary else 'background:#f3f4f6;color:#4a5565' }}">{{ label }}</a>
{% endmacro %}
