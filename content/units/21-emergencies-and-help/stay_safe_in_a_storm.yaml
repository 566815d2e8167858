id: stay_safe_in_a_storm
title: Stay safe in a storm
goal: Understand a warning and check that people are safe.
grammar: [purpose_clauses]
words:
  - id: bonna
    script: বন্যা
    romanization: bonna
    english: flood
    partOfSpeech: noun
  - id: karent
    script: কারেন্ট
    romanization: karenṭ
    english: electricity
    partOfSpeech: noun
    searchTerms: [power]
  - id: nirapod
    script: নিরাপদ
    romanization: nirapôd
    english: safe
    partOfSpeech: adjective
  - id: obostha
    script: অবস্থা
    romanization: ôbostha
    english: condition, situation
    partOfSpeech: noun
  - id: bara
    script: বাড়া
    romanization: baṛa
    english: to increase
    partOfSpeech: verb
    searchTerms: [rise]
  - id: jate
    script: যাতে
    romanization: jate
    english: so that
    partOfSpeech: conjunction
