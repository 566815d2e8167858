id: yes_and_no
title: Yes and no
goal: Ask and answer a yes-or-no question.
grammar: [yes_no_questions, inclusive]
words:
  - id: he
    script: হ্যাঁ
    romanization: hễ
    english: yes
    partOfSpeech: interjection
  - id: na
    script: না
    romanization: na
    english: no, not
    partOfSpeech: particle
  - id: ki_question
    script: কি
    romanization: ki
    english: yes-or-no question marker
    partOfSpeech: particle
  - id: ji
    script: জি
    romanization: ji
    english: yes (respectful)
    partOfSpeech: interjection
    synonyms: [he]
  - id: ar
    script: আর
    romanization: ar
    english: and, more
    partOfSpeech: conjunction
  - id: khub
    script: খুব
    romanization: khub
    english: very
    partOfSpeech: adverb
  - id: shob
    script: সব
    romanization: shôb
    english: all, everything
    partOfSpeech: pronoun
    forms:
      - { script: সবকিছু, romanization: shôbkichhu, english: everything }
  - id: thik
    script: ঠিক
    romanization: ṭhik
    english: right, correct
    partOfSpeech: adjective
