"""Renders the emails and web pages in upcourt/templates."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from upcourt.gateways.mail import Email

_environment = Environment(
    loader=PackageLoader("upcourt"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, **values: object) -> str:
    return _environment.get_template(template_name).render(values)


def render_email(template_stem: str, recipient: str, subject: str, **values: object) -> Email:
    """Render `emails/<template_stem>.txt` and `emails/<template_stem>.html`."""
    return Email(
        recipient=recipient,
        subject=subject,
        text=render_template(f"emails/{template_stem}.txt", **values),
        html=render_template(f"emails/{template_stem}.html", subject=subject, **values),
    )
