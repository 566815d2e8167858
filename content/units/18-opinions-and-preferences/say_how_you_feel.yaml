id: say_how_you_feel
title: Say how you feel
goal: Share your mood and ask about a friend’s.
grammar: []
words:
  - id: mon
    script: মন
    romanization: mon
    english: mind, heart
    partOfSpeech: noun
    searchTerms: [mood]
  - id: khushi
    script: খুশি
    romanization: khushi
    english: happy
    partOfSpeech: adjective
    synonyms: [moja]
    searchTerms: [glad]
  - id: rag
    script: রাগ
    romanization: rag
    english: anger
    partOfSpeech: noun
    searchTerms: [angry]
  - id: koshto
    script: কষ্ট
    romanization: kôshṭo
    english: hardship, hurt
    partOfSpeech: noun
    synonyms: [betha]
    searchTerms: [sad]
  - id: lojja
    script: লজ্জা
    romanization: lôjja
    english: shyness, embarrassment
    partOfSpeech: noun
  - id: eka
    script: একা
    romanization: êka
    english: alone
    partOfSpeech: adjective
    searchTerms: [lonely]
