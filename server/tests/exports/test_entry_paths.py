import pytest

from backsheet.exports.entry_paths import EntryPathAllocator


@pytest.mark.parametrize(
    ("stems", "expected_names"),
    [
        (["Letter", "LETTER"], ["Letter.pdf", "LETTER (2).pdf"]),
        (["Letter (2)", "Letter", "Letter"], ["Letter (2).pdf", "Letter.pdf", "Letter (3).pdf"]),
        (["Letter", "Letter", "Letter (2)"], ["Letter.pdf", "Letter (2).pdf", "Letter (2) (2).pdf"]),
        (["\u00d3", "O\u0301"], ["\u00d3.pdf", "O\u0301 (2).pdf"]),
    ],
)
def test_colliding_names_are_numbered(stems, expected_names):
    allocator = EntryPathAllocator([])

    assert [allocator.allocate_path("", stem, "pdf") for stem in stems] == expected_names


def test_file_does_not_take_the_path_of_a_directory():
    allocator = EntryPathAllocator(["Byrne/Letter.pdf/Appeal"])

    assert allocator.allocate_path("Byrne", "Letter", "pdf") == "Byrne/Letter (2).pdf"


def test_long_accented_name_fits_the_limit_of_file_systems():
    assert len(EntryPathAllocator([]).allocate_path("", "ệ" * 115, "docx").encode()) <= 255
