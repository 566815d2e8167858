id: what_do_you_do
title: What do you do?
goal: Say what you do for a living.
grammar: []
words:
  - id: chakri
    script: চাকরি
    romanization: chakri
    english: job
    partOfSpeech: noun
    synonyms: [kaj]
  - id: bebsha
    script: ব্যবসা
    romanization: bêbsha
    english: business
    partOfSpeech: noun
  - id: shikkhok
    script: শিক্ষক
    romanization: shikkhôk
    english: teacher
    partOfSpeech: noun
  - id: injiniyar
    script: ইঞ্জিনিয়ার
    romanization: injiniyar
    english: engineer
    partOfSpeech: noun
  - id: kompani
    script: কোম্পানি
    romanization: kompani
    english: company
    partOfSpeech: noun
    synonyms: [bebsha]
  - id: nije
    script: নিজে
    romanization: nije
    english: oneself
    partOfSpeech: pronoun
    searchTerms: [myself, yourself]
    forms:
      - { script: নিজের, romanization: nijer, english: one’s own }
      - { script: নিজেকে, romanization: nijeke, english: oneself (object) }
      - { script: নিজেই, romanization: nijei, english: all by oneself }
      - { script: নিজেরা, romanization: nijera, english: 'themselves, ourselves' }
      - { script: নিজেদের, romanization: nijeder, english: 'their own, our own' }
