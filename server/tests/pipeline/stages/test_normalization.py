from dataclasses import replace

import pytest

from backsheet.pipeline.stages.contracts import VocabularyEntry
from backsheet.pipeline.stages.lexicon.speech_terms import list_speech_terms
from backsheet.pipeline.stages.normalization.stage import normalize_transcript
from backsheet.pipeline.stages.rendering import render_tokens
from tests.support.dictation import CONTEXT, PRACTICE


def normalize_text(text, **context_fields):
    return render_tokens(
        normalize_transcript(text, replace(CONTEXT, **context_fields), PRACTICE.matter_index)
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("it is late comma but valid full stop", "it is late, but valid."),
        ("the carer open bracket who is neutral close bracket agrees", "the carer (who is neutral) agrees"),
        ("he said quote never unquote", "he said “never”"),
        ("cross hyphen examine and stroke or object", "cross-examine and/or object"),
        ("it is late stop we object stop", "it is late. we object."),
        ("Has the limitation period expired? Question mark.", "Has the limitation period expired?"),
    ],
)
def test_spoken_punctuation_becomes_one_mark(text, expected):
    assert normalize_text(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "the van came to a full stop",
        "a new line of authority",
        "insert a new paragraph 4 in the defence",
        "we will apply to strike that claim out",
        "she has colon cancer and suffered a stroke",
        "the dash cam shows the car heading north",
        "I am sorry that the report is late",
        "I cannot do Tuesday. No, Wednesday is no good either.",
        "the second may be worse",
        "he was out of work for six months",
    ],
)
def test_a_command_word_in_its_ordinary_sense_is_unchanged(text):
    assert normalize_text(text) == text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("they offered €42,000, sorry, €45,000 plus costs", "they offered €45,000 plus costs"),
        ("a delay of fourteen months sorry sixteen months", "a delay of sixteen months"),
        ("serve it by tuesday no wait by monday", "serve it by Monday"),
        ("on the 12th of January, sorry, the 14th", "on 14 January"),
        ("it took three hours, no, it ran over, call it four", "it took four hours"),
        ("in the Circuit Court, sorry, High Court", "in the High Court"),
        ("her left, no, right knee", "her right knee"),
        ("We met. She was furious. Scratch that. She was upset.", "We met. She was upset."),
        (
            "It is open, and I think it hopeless. Scratch that last bit, say, and I think it weak.",
            "It is open, and I think it weak.",
        ),
        ("I advised her, um, I advised her to wait", "I advised her to wait"),
    ],
)
def test_a_correction_replaces_only_the_corrected_words(text, expected):
    assert normalize_text(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("thirty one thousand two hundred euro", "€31,200"),
        ("two and a half grand", "€2,500"),
        ("fourteen pounds fifty", "£14.50"),
        ("seven fifty euro", "€750"),
        ("£6.5k", "£6,500"),
        ("between fifty and seventy thousand pounds", "between £50,000 and £70,000"),
        ("the sixteenth of march twenty twenty seven", "16 March 2027"),
        ("03/04/2027", "3 April 2027"),
        ("at ten thirty a m", "at 10.30 am"),
        ("twenty five per cent", "25%"),
        ("twenty nineteen i e s c twelve", "[2019] IESC 12"),
        ("twenty twenty five e w h c thirteen eighty three admin", "[2025] EWHC 1383 (Admin)"),
        ("Swift and Carpenter 2020 EWCA Civ 1295", "Swift v Carpenter [2020] EWCA Civ 1295"),
        ("section eleven subsection two b", "section 11(2)(b)"),
        ("order nineteen rule twenty eight", "Order 19, rule 28"),
        ("a plea of race you the carter", "a plea of res judicata"),
        ("the defense favors the gardai", "the defence favours the Gardaí"),
        ("tadhg o suilleabhain and sean d'arcy", "Tadhg Ó Súilleabháin and Seán D'Arcy"),
        ("mr kyo that's k e o g h rang", "Mr Keogh rang"),
    ],
)
def test_spoken_forms_are_rewritten_as_a_typist_would(text, expected):
    assert normalize_text(text) == expected


def test_the_workspace_vocabulary_replaces_its_mishearings():
    vocabulary = [VocabularyEntry("Ó Dubhghaill", misheard_as="o doyle"), VocabularyEntry("Quillfeather")]

    assert (
        normalize_text("o doyle sued quillfeather", vocabulary=vocabulary) == "Ó Dubhghaill sued Quillfeather"
    )


def test_a_vocabulary_name_does_not_recase_the_ordinary_word():
    assert normalize_text("she will attend", vocabulary=[VocabularyEntry("Will")]) == "she will attend"


def test_the_speech_terms_hold_legal_terms_and_commands():
    assert {"res judicata", "Calderbank", "full stop", "fee note"} <= set(list_speech_terms())
