"""A file column that FILE_PATH_COLUMNS lacks would have its files deleted."""

import re
from pathlib import Path

import mezanino
from mezanino.core.database import Base
from mezanino.uploads.references import FILE_PATH_COLUMNS

STORE_FILE_CALL_PATTERN = re.compile(r"(?<!def )\bstore_file\(")


def test_every_path_column_is_listed():
    path_columns = {
        str(column)
        for table in Base.metadata.sorted_tables
        for column in table.columns
        if "path" in column.name
    }

    assert path_columns == {str(column.expression) for column in FILE_PATH_COLUMNS}


def test_each_call_of_store_file_has_a_listed_column_in_its_feature():
    source_directory = Path(mezanino.__file__).parent
    calling_features = [
        module_path.relative_to(source_directory).parts[0]
        for module_path in source_directory.rglob("*.py")
        for _ in STORE_FILE_CALL_PATTERN.findall(module_path.read_text(encoding="utf-8"))
    ]
    listed_features = [column.class_.__module__.split(".")[1] for column in FILE_PATH_COLUMNS]

    assert sorted(calling_features) == sorted(listed_features)
