id: 6
title: Time and daily routine
shortTitle: Time
bengaliTitle: { script: সময়, romanization: shômoy }
description: Tell the time and talk through your day.
icon: time
isFree: false
lessons:
  - tell_the_time
  - describe_your_morning
  - describe_your_day
  - running_late
  - talk_about_your_week
words:
  - id: egaro
    script: এগারো
    romanization: êgaro
    english: eleven
    partOfSpeech: number
    searchTerms: ['11', ১১]
  - id: baro
    script: বারো
    romanization: baro
    english: twelve
    partOfSpeech: number
    searchTerms: ['12', ১২]
  - id: der
    script: দেড়
    romanization: deṛ
    english: one and a half
    partOfSpeech: number
    searchTerms: ['1.5']
  - id: arai
    script: আড়াই
    romanization: aṛai
    english: two and a half
    partOfSpeech: number
    searchTerms: ['2.5']
  - id: ghori
    script: ঘড়ি
    romanization: ghoṛi
    english: clock, watch
    partOfSpeech: noun
  - id: usha
    script: ঊষা
    romanization: usha
    english: dawn (literary)
    partOfSpeech: noun
    synonyms: [shokal]
