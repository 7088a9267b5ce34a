class RuleBasedInterpreter:
    pass
