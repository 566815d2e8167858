id: say_how_it_tastes
title: How does it taste?
goal: Say how food tastes and how strongly.
grammar: [intensifiers]
words:
  - id: jhal
    script: ঝাল
    romanization: jhal
    english: spicy
    partOfSpeech: adjective
  - id: tok
    script: টক
    romanization: ṭôk
    english: sour
    partOfSpeech: adjective
  - id: khabar
    script: খাবার
    romanization: khabar
    english: food
    partOfSpeech: noun
  - id: kom
    script: কম
    romanization: kôm
    english: less, few
    partOfSpeech: adjective
    synonyms: [ektu]
  - id: ekdom
    script: একদম
    romanization: êkdôm
    english: completely, at all
    partOfSpeech: adverb
  - id: eto
    script: এত
    romanization: êto
    english: so much
    partOfSpeech: adverb
    synonyms: [onek, beshi]
  - id: am
    script: আম
    romanization: am
    english: mango
    partOfSpeech: noun
