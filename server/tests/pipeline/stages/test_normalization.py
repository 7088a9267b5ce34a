import pytest

from backsheet.pipeline.stages.contracts import VocabularyEntry
from backsheet.pipeline.stages.lexicon.speech_terms import list_speech_terms
from tests.support.dictation import normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("it is late comma but valid full stop", "it is late, but valid."),
        ("the carer open bracket who is neutral close bracket agrees", "the carer (who is neutral) agrees"),
        ("he said quote never unquote", "he said “never”"),
        ("cross hyphen examine and stroke or object", "cross-examine and/or object"),
        ("an open quote update close quote came", "an “update” came"),
        ("he said open quote no close quote", "he said “no”"),
        ("It is late. Stop. We object.", "It is late. We object."),
        ("he called it inverted commas a loan close inverted commas", "he called it “a loan”"),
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
        "There is a big question mark over his evidence.",
        "They will slash prices.",
        "The gap was 5 mm wide.",
        "Exhibit A, a letter, is missing.",
        "Please let me see 2 of the photographs.",
        "Let me check tomorrow.",
        "He works at Ah Fong Ltd.",
        "It rests on (i) delay and (ii) waiver.",
        "H.P.2024.0001234 and 2015 No. 734 JR are listed.",
        "he was out of work for six months",
    ],
)
def test_a_command_word_in_its_ordinary_sense_is_unchanged(text):
    assert normalize_text(text) == text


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
        ("I saw Mr Dillon, that's D-H-I-double L-O-N.", "I saw Mr Dhillon."),
        ("the third and fourth of march", "3 and 4 March"),
        ("twenty twenty four number one two three four p", "2024 No. 1234 P"),
        ("twenty twenty four stroke one two three four p", "2024/1234 P"),
        ("twenty twenty one i see a forty five", "[2021] IECA 45"),
        ("nineteen ninety two in square brackets one irish reports two ten", "[1992] 1 IR 210"),
        ("mark it all caps very urgent end caps now", "mark it VERY URGENT now"),
        ("mark it all caps without prejudice full stop", "mark it WITHOUT PREJUDICE."),
        ("council for the defendant will wave privilege", "counsel for the defendant will waive privilege"),
        ("listed on 3/12 and due 6/2/27", "listed on 3 December and due 6 February 2027"),
        ("c p r three point nine", "CPR 3.9"),
        ("sections eleven and twelve", "sections 11 and 12"),
        ("section thirty three a of the act", "section 33A of the act"),
        ("the guardian ad litem brian tully", "the guardian ad litem Brian Tully"),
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


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [("marks and spencer", "Marks and Spencer"), ("waya", "Waya"), ("the later case", "the later case")],
)
def test_a_spoken_case_name_before_its_citation_is_capitalized(name, expected_name):
    text = normalize_text(f"the test in {name} twenty fifteen u k s c seventy two")

    assert text == f"the test in {expected_name} [2015] UKSC 72"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("it will not do stop i said that stop", "it will not do. I said that."),
        ("it was paid in full stop we object stop", "it was paid in full. we object."),
        ("it is late stop we object stop we sue full stop", "it is late. we object. we sue."),
        (
            "he did not stop he drove on stop they made him stop stop",
            "he did not stop he drove on. they made him stop.",
        ),
    ],
)
def test_a_habitual_stop_ends_a_sentence_unless_it_is_a_word_of_it(text, expected):
    assert normalize_text(text) == expected


@pytest.mark.parametrize(
    "text", ["Thanks a million for the deed.", "certified copy order 15", "taking up order 15 no VAT"]
)
def test_an_idiom_or_a_sum_is_not_rewritten_as_a_figure_or_a_provision(text):
    assert normalize_text(text) == text
