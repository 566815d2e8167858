id: if_it_rains
title: If it rains
goal: Make a plan that depends on something.
grammar: [conditional, jodi_clauses]
words:
  - id: jodi
    script: যদি
    romanization: jodi
    english: if
    partOfSpeech: conjunction
  - id: hoyto
    script: হয়তো
    romanization: hôyto
    english: maybe
    partOfSpeech: adverb
    searchTerms: [perhaps]
  - id: noile
    script: নইলে
    romanization: noile
    english: otherwise
    partOfSpeech: conjunction
  - id: ber_howa
    script: বের হওয়া
    romanization: ber hôwa
    english: to go out, to set off
    partOfSpeech: verb
    synonyms: [chhara]
  - id: shujog
    script: সুযোগ
    romanization: shujog
    english: chance, opportunity
    partOfSpeech: noun
  - id: inshaallah
    script: ইনশাআল্লাহ
    romanization: inshaallah
    english: God willing
    partOfSpeech: interjection
    searchTerms: [inshallah]
