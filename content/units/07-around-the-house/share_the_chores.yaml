id: share_the_chores
title: Share the chores
goal: Say what has to be done at home.
grammar: [obligation]
words:
  - id: dhowa
    script: ধোয়া
    romanization: dhowa
    english: to wash
    partOfSpeech: verb
  - id: kapor
    script: কাপড়
    romanization: kapoṛ
    english: clothes, cloth
    partOfSpeech: noun
    synonyms: [jama]
  - id: porishkar
    script: পরিষ্কার
    romanization: porishkar
    english: clean, clear
    partOfSpeech: adjective
  - id: moyla
    script: ময়লা
    romanization: môyla
    english: dirty, trash
    partOfSpeech: adjective
  - id: baire
    script: বাইরে
    romanization: baire
    english: outside
    partOfSpeech: adverb
    forms:
      - { script: বাইরের, romanization: bairer, english: 'outer, from outside' }
  - id: chhad
    script: ছাদ
    romanization: chhad
    english: roof
    partOfSpeech: noun
