id: meet_a_deadline
title: Meet a deadline
goal: Say what you can finish and by when.
grammar: []
words:
  - id: moddhe
    script: মধ্যে
    romanization: moddhe
    english: within, among
    partOfSpeech: postposition
    synonyms: [bhetore]
    searchTerms: [between]
  - id: joma_dewa
    script: জমা দেওয়া
    romanization: jôma dewa
    english: to hand in
    partOfSpeech: verb
    searchTerms: [submit]
  - id: shombhob
    script: সম্ভব
    romanization: shômbhôb
    english: possible
    partOfSpeech: adjective
  - id: chap
    script: চাপ
    romanization: chap
    english: pressure
    partOfSpeech: noun
    searchTerms: [stress]
  - id: oboshshoi
    script: অবশ্যই
    romanization: ôboshshoi
    english: certainly
    partOfSpeech: adverb
    synonyms: [to]
    searchTerms: [of course]
  - id: ser
    script: স্যার
    romanization: sêr
    english: sir
    partOfSpeech: noun
