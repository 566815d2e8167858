id: a_day_at_the_office
title: A day at the office
goal: Arrange a meeting with a colleague.
grammar: []
words:
  - id: miting
    script: মিটিং
    romanization: miṭing
    english: meeting
    partOfSpeech: noun
    forms:
      - { script: মিটিংয়ে, romanization: miṭinge, english: at the meeting }
      - { script: মিটিংয়ের, romanization: miṭinger, english: of the meeting }
  - id: shombar
    script: সোমবার
    romanization: shombar
    english: Monday
    partOfSpeech: noun
  - id: brihoshpotibar
    script: বৃহস্পতিবার
    romanization: brihoshpotibar
    english: Thursday
    partOfSpeech: noun
  - id: joruri
    script: জরুরি
    romanization: joruri
    english: urgent, important
    partOfSpeech: adjective
  - id: kagoj
    script: কাগজ
    romanization: kagoj
    english: paper
    partOfSpeech: noun
  - id: kolom
    script: কলম
    romanization: kôlom
    english: pen
    partOfSpeech: noun
