id: 5
title: Colors and adjectives
shortTitle: Colors
bengaliTitle: { script: রং, romanization: rông }
description: Describe things and people, and say what you like.
icon: color-palette
isFree: false
lessons:
  - name_the_colors
  - compliment_an_outfit
  - describe_a_person
  - compare_two_things
  - say_how_it_tastes
words:
  - id: golapi
    script: গোলাপি
    romanization: golapi
    english: pink
    partOfSpeech: adjective
  - id: beguni
    script: বেগুনি
    romanization: beguni
    english: purple
    partOfSpeech: adjective
  - id: badami
    script: বাদামি
    romanization: badami
    english: brown
    partOfSpeech: adjective
  - id: komla
    script: কমলা
    romanization: kômla
    english: orange
    partOfSpeech: adjective
  - id: dhushor
    script: ধূসর
    romanization: dhushôr
    english: gray
    partOfSpeech: adjective
    searchTerms: [grey]
  - id: mota
    script: মোটা
    romanization: moṭa
    english: thick, fat
    partOfSpeech: adjective
  - id: norom
    script: নরম
    romanization: nôrom
    english: soft
    partOfSpeech: adjective
  - id: shokto
    script: শক্ত
    romanization: shôkto
    english: hard, firm
    partOfSpeech: adjective
  - id: chhotto
    script: ছোট্ট
    romanization: chhoṭṭo
    english: tiny
    partOfSpeech: adjective
    synonyms: [chhoto]
