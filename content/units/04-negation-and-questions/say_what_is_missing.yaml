id: say_what_is_missing
title: There isn’t any
goal: Say what you don’t have.
grammar: [existential_negation]
words:
  - id: nei
    script: নেই
    romanization: nei
    english: there isn’t, to not have
    partOfSpeech: verb
    synonyms: [na]
  - id: shomoy
    script: সময়
    romanization: shômoy
    english: time
    partOfSpeech: noun
  - id: taka
    script: টাকা
    romanization: ṭaka
    english: money, taka
    partOfSpeech: noun
    searchTerms: [rupee]
  - id: shomoshsha
    script: সমস্যা
    romanization: shômoshsha
    english: problem
    partOfSpeech: noun
  - id: kono
    script: কোনো
    romanization: kono
    english: any
    partOfSpeech: adjective
  - id: kichhu
    script: কিছু
    romanization: kichhu
    english: something, some
    partOfSpeech: pronoun
    synonyms: [kono]
    searchTerms: [anything, nothing]
    forms:
      - { script: কিছুই, romanization: kichhui, english: anything at all, grammar: emphatic }
  - id: kachhe
    script: কাছে
    romanization: kachhe
    english: near, with (someone)
    partOfSpeech: postposition
    synonyms: [shathe]
    forms:
      - { script: কাছ, romanization: kachh, english: someone’s side (before থেকে) }
      - { script: কাছেই, romanization: kachhei, english: close by, grammar: emphatic }
