id: dessert_and_the_bill
title: Dessert and the bill
goal: Finish a meal and offer to pay.
grammar: []
words:
  - id: doi
    script: দই
    romanization: doi
    english: yogurt
    partOfSpeech: noun
    searchTerms: [curd]
    forms:
      - { script: দইয়ের, romanization: doiyer, english: of yogurt }
  - id: roshogolla
    script: রসগোল্লা
    romanization: rôshogolla
    english: rasgulla (cheese ball in syrup)
    partOfSpeech: noun
  - id: bil
    script: বিল
    romanization: bil
    english: bill, check
    partOfSpeech: noun
  - id: bhora
    script: ভরা
    romanization: bhôra
    english: to fill
    partOfSpeech: verb
    searchTerms: [full]
  - id: khawano
    script: খাওয়ানো
    romanization: khawano
    english: to feed, to treat
    partOfSpeech: verb
  - id: chomotkar
    script: চমৎকার
    romanization: chômotkar
    english: excellent
    partOfSpeech: adjective
    synonyms: [bhalo, darun]
