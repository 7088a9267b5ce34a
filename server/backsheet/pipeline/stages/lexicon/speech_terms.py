def list_speech_terms() -> list[str]:
    return ["res judicata", "ex parte", "inter alia", "prima facie", "full stop", "new paragraph"]
