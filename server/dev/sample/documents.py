"""Builds small valid documents to print."""

from io import BytesIO
from zipfile import ZipFile, ZipInfo

from pypdf import PaperSize, PdfWriter

SCHEMA_URL = "http://schemas.openxmlformats.org"
DOCX_PARTS = {
    "[Content_Types].xml": f"""<Types xmlns="{SCHEMA_URL}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Override PartName="/word/document.xml"
 ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
</Types>""",
    "_rels/.rels": f"""<Relationships xmlns="{SCHEMA_URL}/package/2006/relationships">
<Relationship Id="rId1" Target="word/document.xml"
 Type="{SCHEMA_URL}/officeDocument/2006/relationships/officeDocument"/>
</Relationships>""",
    "word/document.xml": f"""<document xmlns="{SCHEMA_URL}/wordprocessingml/2006/main">
<body><p><r><t>Documento de exemplo</t></r></p></body>
</document>""",
}


def build_blank_pdf(page_count: int) -> bytes:
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(*PaperSize.A4)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def build_docx() -> bytes:
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for part_name, xml in DOCX_PARTS.items():
            archive.writestr(ZipInfo(part_name), xml)
    return output.getvalue()
