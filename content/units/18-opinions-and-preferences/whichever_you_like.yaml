id: whichever_you_like
title: Whichever you like
goal: Leave a choice to someone or explain your own.
grammar: [relative_pairs]
words:
  - id: ja
    script: যা
    romanization: ja
    english: whatever, what (linking clauses)
    partOfSpeech: pronoun
    synonyms: [ki_what]
  - id: jeta
    script: যেটা
    romanization: jeṭa
    english: the one that
    partOfSpeech: pronoun
    searchTerms: [whichever]
    forms:
      - { script: যেগুলো, romanization: jegulo, english: the ones that }
  - id: jekhane
    script: যেখানে
    romanization: jekhane
    english: where (linking clauses)
    partOfSpeech: adverb
    synonyms: [kothay]
    searchTerms: [wherever]
  - id: jemon
    script: যেমন
    romanization: jêmon
    english: as, for example
    partOfSpeech: conjunction
    synonyms: [moto]
  - id: temon
    script: তেমন
    romanization: têmon
    english: like that, particularly
    partOfSpeech: adverb
    synonyms: [moto, jemon]
  - id: joto
    script: যত
    romanization: jôto
    english: as much as
    partOfSpeech: adjective
  - id: toto
    script: তত
    romanization: tôto
    english: that much
    partOfSpeech: adjective
    synonyms: [eto]
