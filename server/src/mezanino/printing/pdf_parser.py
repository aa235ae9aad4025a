"""A child process that prints the page count of the PDF on its standard input.

Arguments: the memory limit in bytes and the CPU time limit in seconds.
"""

import sys
from io import BytesIO

from pypdf import PdfReader


def limit_resources(*, memory_bytes: int, cpu_seconds: int) -> None:
    # macOS refuses an address space limit this low, and Windows has no `resource` module.
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_AS, (memory_bytes, memory_bytes))
        resource.setrlimit(resource.RLIMIT_CPU, (cpu_seconds, cpu_seconds))


def print_page_count() -> None:
    reader = PdfReader(BytesIO(sys.stdin.buffer.read()))
    if reader.is_encrypted:
        # pypdf would return the count that the file declares, without counting its pages.
        sys.exit("cannot count the pages of a PDF with is_encrypted=True")
    print(reader.get_num_pages())


if __name__ == "__main__":
    limit_resources(memory_bytes=int(sys.argv[1]), cpu_seconds=int(sys.argv[2]))
    print_page_count()
