id: compare_two_things
title: Which is better?
goal: Compare two things and choose one.
grammar: [comparison]
words:
  - id: cheye
    script: চেয়ে
    romanization: cheye
    english: than
    partOfSpeech: postposition
    synonyms: [theke]
  - id: shobcheye
    script: সবচেয়ে
    romanization: shôbcheye
    english: most
    partOfSpeech: adverb
  - id: purono
    script: পুরোনো
    romanization: purono
    english: old (of things)
    partOfSpeech: adjective
  - id: kharap
    script: খারাপ
    romanization: kharap
    english: bad
    partOfSpeech: adjective
  - id: bhari
    script: ভারী
    romanization: bhari
    english: heavy
    partOfSpeech: adjective
  - id: halka
    script: হালকা
    romanization: halka
    english: light (in weight or shade)
    partOfSpeech: adjective
  - id: pochhondo
    script: পছন্দ
    romanization: pôchhondo
    english: liking, choice
    partOfSpeech: noun
    synonyms: [bhalo_laga]
