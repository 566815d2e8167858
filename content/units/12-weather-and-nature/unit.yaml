id: 12
title: Weather and nature
shortTitle: Weather
bengaliTitle: { script: আবহাওয়া, romanization: abohawa }
description: Talk about rain, heat, the seasons and the countryside.
icon: rainy
isFree: false
lessons:
  - hows_the_weather
  - caught_in_the_rain
  - talk_about_seasons
  - down_by_the_river
  - spot_the_animals
words:
  - id: shorot
    script: শরৎ
    romanization: shôrot
    english: early autumn
    partOfSpeech: noun
    searchTerms: [fall]
  - id: hemonto
    script: হেমন্ত
    romanization: hemonto
    english: late autumn
    partOfSpeech: noun
    searchTerms: [fall]
  - id: shurjo
    script: সূর্য
    romanization: shurjo
    english: sun
    partOfSpeech: noun
    synonyms: [rod]
  - id: chad
    script: চাঁদ
    romanization: chãd
    english: moon
    partOfSpeech: noun
  - id: mosha
    script: মশা
    romanization: môsha
    english: mosquito
    partOfSpeech: noun
  - id: hati
    script: হাতি
    romanization: hati
    english: elephant
    partOfSpeech: noun
  - id: chhagol
    script: ছাগল
    romanization: chhagol
    english: goat
    partOfSpeech: noun
  - id: shap
    script: সাপ
    romanization: shap
    english: snake
    partOfSpeech: noun
  - id: krishnochura
    script: কৃষ্ণচূড়া
    romanization: krishnochuṛa
    english: flame tree
    partOfSpeech: noun
