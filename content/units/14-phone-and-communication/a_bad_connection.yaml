id: a_bad_connection
title: I can’t hear you
goal: Cope with a bad connection.
grammar: [impersonal_passive]
words:
  - id: jore
    script: জোরে
    romanization: jore
    english: loudly, fast
    partOfSpeech: adverb
    synonyms: [taratari]
  - id: lain
    script: লাইন
    romanization: lain
    english: line, queue
    partOfSpeech: noun
  - id: awaj
    script: আওয়াজ
    romanization: awaj
    english: noise
    partOfSpeech: noun
    synonyms: [shobdo]
  - id: netwark
    script: নেটওয়ার্ক
    romanization: neṭwark
    english: signal, network
    partOfSpeech: noun
  - id: ebar
    script: এবার
    romanization: ebar
    english: this time
    partOfSpeech: adverb
    synonyms: [ekhon]
  - id: arek
    script: আরেক
    romanization: arek
    english: another
    partOfSpeech: adjective
    synonyms: [ar, aro, beshi, onno]
    forms:
      - { script: আরেকটা, romanization: arekṭa, english: another one }
      - { script: আরেকবার, romanization: arekbar, english: once more }
      - { script: আরেকটু, romanization: arekṭu, english: a little more }
      - { script: আরেকজন, romanization: arekjôn, english: another person }
