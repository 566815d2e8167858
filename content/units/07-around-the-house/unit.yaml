id: 7
title: Around the house
shortTitle: Home
bengaliTitle: { script: ঘরবাড়ি, romanization: ghôrbaṛi }
description: Find your way around a home and lend a hand.
icon: home
isFree: false
lessons:
  - tour_the_home
  - find_your_keys
  - open_the_window
  - help_in_the_kitchen
  - share_the_chores
words:
  - id: cheyar
    script: চেয়ার
    romanization: cheyar
    english: chair
    partOfSpeech: noun
  - id: balish
    script: বালিশ
    romanization: balish
    english: pillow
    partOfSpeech: noun
  - id: moshari
    script: মশারি
    romanization: môshari
    english: mosquito net
    partOfSpeech: noun
  - id: shaban
    script: সাবান
    romanization: shaban
    english: soap
    partOfSpeech: noun
  - id: ayna
    script: আয়না
    romanization: ayna
    english: mirror
    partOfSpeech: noun
  - id: shiri
    script: সিঁড়ি
    romanization: shĩṛi
    english: stairs
    partOfSpeech: noun
  - id: gamchha
    script: গামছা
    romanization: gamchha
    english: thin cotton towel
    partOfSpeech: noun
