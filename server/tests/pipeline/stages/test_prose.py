"""Finished prose must reach the draft as it was written."""

import pytest

from tests.support.dictation import draft_one, list_block_texts

OPENING = "We met."
INSTRUCTIONS = ["Letter to Emer on Nguyen. Dear Emer,", "Note on Nguyen.", "Attendance note on Nguyen."]
SENTENCES_BY_KIND = {
    "email address": "It came from o'brien@firm.ie and J.Smith@3vb.com.",
    "domain name": "It is on Match.com, gov.uk and www.courts.ie/rules?x=1.",
    "file name": "The file is report_v2.final.pdf.",
    "markup": "It reads <b>bold</b> & {{name}} **x** #tag 😀.",
    "symbols": "It was 50°C under §§7.55.",
    "other scripts": "The signs read 王小明, محمد علي and Олена Шевченко.",
    "accents that the matter lacks": "The deed names Nguyễn Văn An.",
    "namesake": "The deed names Shane Darcy.",
    "ellipsis": "The words “such ... as” and the words one . . . on are wide.",
    "stop inside a quotation": 'He shouted "Stop!" and ran.',
    "sign of a figure": "-€500 is the balance.",
    "currency prefix": "The price was US$600.",
    "fraction": "He is entitled to 1/3 and she to 2/3.",
    "clause number": "It is in clause 5.1.12.",
    "sort code": "The sort code is 20-11-26.",
    "uncertain century": "The lease ends on 1/1/45.",
    "modal may": "What he complains of may be true.",
    "ordinal before a month": "A second March hearing was needed.",
    "name like a month": "The deed came from Jan.",
    "name like a weekday": "It was insured by Sun Alliance.",
    "verb like a provision": "As a rule one must pay.",
    "year like a citation": "In 2020, IR 35 applied.",
    "and in a case name": "It follows R v Smith and Others [2020] IEHC 4.",
    "initials like an abbreviation": "The line marked BC is the boundary.",
    "initials like a title": "An MR scan showed it.",
    "verb like a title": "They miss Orla.",
    "shorthand for a week": "It was paid w/e Friday.",
    "word like a mishearing": "A senior council official is an ex party member.",
    "noun like a command": "The tariff heading covers sub-paragraph (b).",
    "paragraph number": "They added new paragraph 5.",
    "name like a filler": "Em was there.",
    "question like a hesitation": "Where is it now?",
    "reported interjection": "He said, excuse me, that is my bag.",
    "quotation": "She wrote “Erm, no, sorry, the the defense is due on 3rd March cos I said so”.",
    "number sign": "SI 2018 No 1334 applies.",
    "bracketed number sign": "The Health (No 2) (Amendment) (No 4) Regulations apply.",
    "single quotation marks": "He said ‘Ah, you flip it’ and left.",
    "noun like a heading": "It is an ordinary action: in tort.",
    "further count": "It took 2 days, actually 3 people were ahead.",
    "list in a sentence": "He claims: (1) damages; and (2) costs.",
    "conclusion": "So, no supplies were made.",
    "hyphenated noun": "They built twenty one-bedroom flats.",
    "relative clause": "The question we have to decide is whether he knew.",
    "second infinitive": "They were anxious to assist and to answer the questions.",
    "parenthesis after a negation": "He could not, therefore, complete his form.",
    "past tense like an imperative": "The bank also set up a meeting.",
    "signpost": "I should add that he was late.",
    "subject like a heading": "Two things worry me.",
    "quoted task": "It says “We are late. Send the goods by Friday.”",
}


@pytest.mark.parametrize("instruction", INSTRUCTIONS)
@pytest.mark.parametrize("sentence", SENTENCES_BY_KIND.values(), ids=SENTENCES_BY_KIND)
def test_a_sentence_is_unchanged_and_raises_no_doubt_about_its_text(instruction, sentence):
    content = draft_one(f"{instruction} {OPENING} {sentence}").content

    assert list_block_texts(content)[-1] == f"{OPENING} {sentence}"
    assert {flag.code for flag in content.review_flags} <= {"uncertain_recipient", "unconfirmed_citation"}
