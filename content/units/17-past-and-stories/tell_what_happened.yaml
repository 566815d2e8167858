id: tell_what_happened
title: Where did you go?
goal: Tell someone about a past outing.
grammar: [past_perfect]
words:
  - id: shedin
    script: সেদিন
    romanization: shedin
    english: that day, the other day
    partOfSpeech: adverb
  - id: mela
    script: মেলা
    romanization: mêla
    english: fair, festival market
    partOfSpeech: noun
  - id: koyek
    script: কয়েক
    romanization: kôyek
    english: a few
    partOfSpeech: adjective
    synonyms: [kichhu, kono]
    searchTerms: [several]
    forms:
      - { script: কয়েকটা, romanization: kôyekṭa, english: a few (things) }
      - { script: কয়েকজন, romanization: kôyekjôn, english: a few (people) }
      - { script: কয়েকদিন, romanization: kôyekdin, english: a few days }
  - id: katano
    script: কাটানো
    romanization: kaṭano
    english: to spend (time)
    partOfSpeech: verb
  - id: puro
    script: পুরো
    romanization: puro
    english: whole
    partOfSpeech: adjective
    synonyms: [shob, mot_total]
    searchTerms: [entire]
  - id: shei
    script: সেই
    romanization: shei
    english: that same (before a noun)
    partOfSpeech: adjective
    synonyms: [ota, oi, sheta]
