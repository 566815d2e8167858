id: check_in_at_a_hotel
title: Check in at a hotel
goal: Get a room and ask for what you need.
grammar: []
words:
  - id: hotel
    script: হোটেল
    romanization: hoṭel
    english: hotel
    partOfSpeech: noun
  - id: buking
    script: বুকিং
    romanization: buking
    english: reservation
    partOfSpeech: noun
    searchTerms: [booking]
  - id: tola_floor
    script: তলা
    romanization: tôla
    english: floor, story
    partOfSpeech: noun
    forms:
      - { script: দোতলা, romanization: dotôla, english: second floor }
      - { script: দোতলায়, romanization: dotôlay, english: on the second floor }
  - id: esi
    script: এসি
    romanization: esi
    english: air conditioning
    partOfSpeech: noun
    searchTerms: [AC]
  - id: towale
    script: তোয়ালে
    romanization: towale
    english: towel
    partOfSpeech: noun
    synonyms: [gamchha]
  - id: shoi
    script: সই
    romanization: shoi
    english: signature
    partOfSpeech: noun
    searchTerms: [sign]
