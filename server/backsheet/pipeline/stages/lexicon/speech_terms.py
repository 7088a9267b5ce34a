from backsheet.pipeline.stages.lexicon.phrases import load_entry


def list_speech_terms() -> list[str]:
    """Return the legal terms and dictation commands that a speech engine should expect."""
    return [
        *load_entry("terms.latin"),
        *load_entry("terms.legal"),
        *load_entry("terms.proper_nouns"),
        *load_entry("commands.speech_hints"),
    ]
