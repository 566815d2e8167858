id: name_the_colors
title: Name the colors
goal: Ask and say what color something is.
grammar: [adjective_order]
words:
  - id: rong
    script: রং
    romanization: rông
    english: color
    partOfSpeech: noun
    searchTerms: [colour]
    forms:
      - { script: রঙের, romanization: ronger, english: of the color }
      - { script: রঙে, romanization: ronge, english: in the color }
  - id: lal
    script: লাল
    romanization: lal
    english: red
    partOfSpeech: adjective
  - id: nil
    script: নীল
    romanization: nil
    english: blue
    partOfSpeech: adjective
  - id: shobuj
    script: সবুজ
    romanization: shobuj
    english: green
    partOfSpeech: adjective
  - id: shada
    script: সাদা
    romanization: shada
    english: white
    partOfSpeech: adjective
  - id: kalo
    script: কালো
    romanization: kalo
    english: black
    partOfSpeech: adjective
