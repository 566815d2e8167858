id: 3
title: Everyday conversations
shortTitle: Everyday talk
bengaliTitle: { script: কথাবার্তা, romanization: kôthabarta }
description: Ask for things, share a meal and keep a chat going.
icon: chatbubbles
isFree: true
lessons:
  - ask_for_a_drink
  - sit_down_to_eat
  - count_to_five
  - talk_about_your_bengali
  - whats_new
words:
  - id: shunno
    script: শূন্য
    romanization: shunno
    english: zero
    partOfSpeech: number
    searchTerms: ['0', ০]
    usageNote: Use it for the digit, as when reading out a number. In writing it also means “empty,” where speech prefers *khali*.
    culturalNote: Phone numbers are often given in English, so you will hear “zero” at least as often. Every mobile number in Bangladesh starts with a zero.
    examples:
      - script: শূন্য, এক, দুই, তিন।
        english: Zero, one, two, three.
      - script: এখানে আর একটা শূন্য হবে।
        english: There should be one more zero here.
  - id: nani
    script: নানি
    romanization: nani
    english: mother’s mother (Muslim families)
    partOfSpeech: noun
    synonyms: [didima]
    searchTerms: [grandmother]
    usageNote: She is your mother’s mother, as opposed to *dadi* on your father’s side. Many grandchildren say *nanu*.
    culturalNote: Many women go back to their mother’s home around the birth of a baby, so *nani* is often among a child’s first caregivers.
    examples:
      - script: কাল নানির বাড়ি@bari যাব।
        english: I’m going to Grandma’s house tomorrow.
      - script: আমার নানি খুব ভালো রান্না করেন।
        english: My grandmother cooks very well.
  - id: dadu
    script: দাদু
    romanization: dadu
    english: grandpa
    partOfSpeech: noun
    synonyms: [nana]
    searchTerms: [grandfather]
    usageNote: In Hindu families it means your mother’s father, and often your father’s too. In Bangladesh, some children use it for their father’s mother.
    culturalNote: 'The name runs both ways: a grandfather fondly calls his grandchild *dadu* or *dadubhai*. Children also use it for any elderly man in the neighborhood.'
    examples:
      - script: দাদু, একটা গল্প বলো।
        english: Grandpa, tell me a story. (familiar)
      - script: তুলি@name দাদুর <সাথে|সঙ্গে> যাবে।
        english: Tuli will go with her grandpa.
  - id: shubho_shokal
    script: শুভ সকাল
    romanization: shubho shôkal
    english: good morning
    partOfSpeech: phrase
    usageNote: Answer with the same words. A more formal version, common in West Bengal, is *shuprobhat*.
    culturalNote: You will meet it in messages and on morning radio more than at the breakfast table. Family members are likelier to ask whether you slept well.
    examples:
      - script: শুভ সকাল, কেমন আছেন?
        english: Good morning, how are you? (polite)
      - script: সবাইকে শুভ সকাল!
        english: Good morning, everyone!
  - id: shubho_ratri
    script: শুভ রাত্রি
    romanization: shubho ratri
    english: good night
    partOfSpeech: phrase
    usageNote: It is only a farewell, never an evening hello. *ratri* is the literary form of *rat*, “night.”
    culturalNote: It has a polished ring that suits a text message or the end of a broadcast. At home, people tend to say “good night” in English or just announce that they are off to bed.
    examples:
      - script: শুভ রাত্রি, কাল দেখা হবে।
        english: Good night, see you tomorrow.
      - script: আজ তাহলে আসি@ashi_goodbye, শুভ রাত্রি।
        english: I’ll be off for today, then. Good night.
