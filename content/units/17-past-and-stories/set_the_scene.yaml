id: set_the_scene
title: What were you doing?
goal: Say what was going on when something happened.
grammar: [past_continuous]
words:
  - id: jokhon
    script: যখন
    romanization: jôkhon
    english: when (linking clauses)
    partOfSpeech: conjunction
    synonyms: [kokhon, kobe]
    searchTerms: [while]
  - id: ondhokar
    script: অন্ধকার
    romanization: ôndhokar
    english: dark, darkness
    partOfSpeech: noun
  - id: dhoka
    script: ঢোকা
    romanization: ḍhoka
    english: to enter
    partOfSpeech: verb
  - id: dourano
    script: দৌড়ানো
    romanization: douṛano
    english: to run
    partOfSpeech: verb
  - id: obak
    script: অবাক
    romanization: ôbak
    english: surprised
    partOfSpeech: adjective
  - id: ghotona
    script: ঘটনা
    romanization: ghôṭona
    english: incident, event
    partOfSpeech: noun
