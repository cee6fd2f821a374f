import pytest

from upcourt.domain.roster_parsing.decoding import decode_roster
from upcourt.domain.roster_parsing.errors import UnsupportedFileError


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_supported_encoding_is_decoded(encoding):
    text = "Name,Email\nAna Muñoz,ana@example.com\n"

    assert decode_roster(text.encode(encoding)) == text


@pytest.mark.parametrize(
    "data",
    [
        pytest.param(b"PK\x03\x04\x14\x00\x06\x00[Content_Types].xml", id="xlsx"),
        pytest.param(b"%PDF-1.7\n1 0 obj", id="pdf"),
        pytest.param(b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", id="png"),
        pytest.param(b"{\\rtf1\\ansi Ana}", id="rtf"),
        pytest.param(b"BEGIN:VCARD\nFN:Ana\nEND:VCARD", id="vcard"),
    ],
)
def test_other_file_formats_are_rejected(data):
    with pytest.raises(UnsupportedFileError):
        decode_roster(data)
