id: tell_a_folk_tale
title: Once upon a time
goal: Follow and retell a short folk tale.
grammar: []
words:
  - id: golpo
    script: গল্প
    romanization: gôlpo
    english: story
    partOfSpeech: noun
  - id: raja
    script: রাজা
    romanization: raja
    english: king
    partOfSpeech: noun
  - id: bon_forest
    script: বন
    romanization: bon
    english: forest
    partOfSpeech: noun
    searchTerms: [jungle]
  - id: chalak
    script: চালাক
    romanization: chalak
    english: clever
    partOfSpeech: adjective
  - id: boka
    script: বোকা
    romanization: boka
    english: foolish
    partOfSpeech: adjective
    searchTerms: [silly]
  - id: hasha
    script: হাসা
    romanization: hasha
    english: to laugh, to smile
    partOfSpeech: verb
  - id: kada
    script: কাঁদা
    romanization: kãda
    english: to cry
    partOfSpeech: verb
