id: sit_down_to_eat
title: Sit down to eat
goal: Accept food and praise the meal.
grammar: [future]
words:
  - id: khawa
    script: খাওয়া
    romanization: khawa
    english: to eat
    partOfSpeech: verb
    searchTerms: [drink]
  - id: bhat
    script: ভাত
    romanization: bhat
    english: rice (cooked)
    partOfSpeech: noun
  - id: machh
    script: মাছ
    romanization: machh
    english: fish
    partOfSpeech: noun
  - id: dal
    script: ডাল
    romanization: ḍal
    english: dal, lentils
    partOfSpeech: noun
  - id: darun
    script: দারুণ
    romanization: darun
    english: great, wonderful
    partOfSpeech: adjective
    synonyms: [bhalo]
  - id: onek
    script: অনেক
    romanization: ônek
    english: a lot, many
    partOfSpeech: adjective
    synonyms: [khub]
    searchTerms: [much]
  - id: howa
    script: হওয়া
    romanization: hôwa
    english: to become, to happen
    partOfSpeech: verb
    forms:
      - { script: হোক, romanization: hok, english: may it be, grammar: third_person_wishes }
