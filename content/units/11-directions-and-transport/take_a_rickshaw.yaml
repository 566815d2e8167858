id: take_a_rickshaw
title: Take a rickshaw
goal: Agree on a fare and say where to stop.
grammar: []
words:
  - id: riksha
    script: রিকশা
    romanization: riksha
    english: rickshaw
    partOfSpeech: noun
  - id: bhara
    script: ভাড়া
    romanization: bhaṛa
    english: fare, rent
    partOfSpeech: noun
    synonyms: [dam]
  - id: thama
    script: থামা
    romanization: thama
    english: to stop
    partOfSpeech: verb
  - id: nama
    script: নামা
    romanization: nama
    english: to get off, to go down
    partOfSpeech: verb
  - id: ghora
    script: ঘোরা
    romanization: ghora
    english: to turn, to wander
    partOfSpeech: verb
  - id: darano
    script: দাঁড়ানো
    romanization: dãṛano
    english: to stand, to wait a moment
    partOfSpeech: verb
    synonyms: [thama]
