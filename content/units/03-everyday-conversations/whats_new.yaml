id: whats_new
title: What’s new?
goal: Catch up with a friend and go along with them.
grammar: [familiar_request]
words:
  - id: khobor
    script: খবর
    romanization: khôbor
    english: news
    partOfSpeech: noun
  - id: jawa
    script: যাওয়া
    romanization: jawa
    english: to go
    partOfSpeech: verb
  - id: chola
    script: চলা
    romanization: chôla
    english: to move along, to come along
    partOfSpeech: verb
    synonyms: [jawa]
    searchTerms: [let’s go]
  - id: shathe
    script: সাথে
    romanization: shathe
    english: with
    partOfSpeech: postposition
    regionalVariant: { region: westBengal, script: সঙ্গে, romanization: shôngge }
  - id: aj
    script: আজ
    romanization: aj
    english: today
    partOfSpeech: adverb
    forms:
      - { script: আজকে, romanization: ajke, english: today }
      - { script: আজকের, romanization: ajker, english: today’s }
  - id: kaj
    script: কাজ
    romanization: kaj
    english: work, task
    partOfSpeech: noun
  - id: dekha
    script: দেখা
    romanization: dêkha
    english: to see, to watch
    partOfSpeech: verb
    searchTerms: [look]
