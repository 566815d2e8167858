id: lost_and_found
title: I’ve lost my wallet
goal: Say what you have lost and where you looked.
grammar: []
words:
  - id: harano
    script: হারানো
    romanization: harano
    english: to lose
    partOfSpeech: verb
    searchTerms: [lost]
  - id: khoja
    script: খোঁজা
    romanization: khõja
    english: to look for
    partOfSpeech: verb
    searchTerms: [search]
  - id: manibeg
    script: মানিব্যাগ
    romanization: manibêg
    english: wallet
    partOfSpeech: noun
  - id: fela
    script: ফেলা
    romanization: fêla
    english: to drop, to leave behind
    partOfSpeech: verb
    searchTerms: [throw]
  - id: bodhhoy
    script: বোধহয়
    romanization: bodhhôy
    english: probably
    partOfSpeech: adverb
    synonyms: [hoyto]
  - id: poket
    script: পকেট
    romanization: pôkeṭ
    english: pocket
    partOfSpeech: noun
