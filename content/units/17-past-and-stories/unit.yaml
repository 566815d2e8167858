id: 17
title: Past tense and stories
shortTitle: Stories
bengaliTitle: { script: গল্প, romanization: gôlpo }
description: Share memories and tell a story from start to finish.
icon: book
isFree: false
lessons:
  - tell_what_happened
  - set_the_scene
  - childhood_memories
  - tell_your_life_story
  - tell_a_folk_tale
words:
  - id: septembor
    script: সেপ্টেম্বর
    romanization: sepṭembôr
    english: September
    partOfSpeech: noun
    usageNote: Keep a plain *s* at the start and curl your tongue back for the *ṭ*. The stress falls on the first syllable.
    culturalNote: As the rains thin out, white *kash* grass flowers along the rivers, the sign that Durga Puja is near.
    examples:
      - script: আমার জন্ম সেপ্টেম্বরে।
        english: I was born in September.
      - script: সেপ্টেম্বর মাসেও বৃষ্টি হয়।
        english: It rains in September too.
  - id: oktobor
    script: অক্টোবর
    romanization: ôkṭobor
    english: October
    partOfSpeech: noun
    usageNote: “In October” is *ôkṭobore*, and “last October” is *gôto ôkṭobore*.
    culturalNote: Durga Puja falls in October in most years. Much of West Bengal is on vacation then, and train tickets sell out far ahead.
    examples:
      - script: গত অক্টোবরে কলকাতায় ছিলাম।
        english: I was in Kolkata last October.
      - script: অক্টোবর থেকে@theke গরম কমবে।
        english: The heat will ease from October.
  - id: nobhembor
    script: নভেম্বর
    romanization: nôbhembôr
    english: November
    partOfSpeech: noun
    usageNote: Bengali has no v, so the English sound becomes *bh*.
    culturalNote: The air turns dry and mild and the main rice harvest begins. Villages welcome the new rice with a festival called *nôbanno*.
    examples:
      - script: নভেম্বরে আবহাওয়া খুব ভালো থাকে।
        english: The weather is very good in November.
      - script: ওদের বিয়ে নভেম্বর মাসে।
        english: Their wedding is in November.
  - id: disembor
    script: ডিসেম্বর
    romanization: ḍisembôr
    english: December
    partOfSpeech: noun
    usageNote: For “at the end of December,” say *ḍisembôrer sheshe*. The same pattern works for every month.
    culturalNote: Bangladesh celebrates Victory Day on December 16. Christmas is *bôṛodin*, “the big day,” when Kolkata’s Park Street is strung with lights.
    examples:
      - script: ডিসেম্বরে স্কুল ছুটি থাকে।
        english: School is out in December.
      - script: গত ডিসেম্বর মাসটা গ্রামে কাটিয়েছি।
        english: I spent last December in the village.
  - id: rani
    script: রানি
    romanization: rani
    english: queen
    partOfSpeech: noun
    usageNote: 'The pair is always named king first: *raja-rani*. It is also a woman’s name.'
    culturalNote: Fairy-tale kings often have two queens, the pampered *shuyorani* and the neglected *duyorani*, whose goodness wins out in the end.
    examples:
      - script: রানি খুব চালাক ছিলেন।
        english: The queen was very clever.
      - script: রাজা রানিকে সব বললেন।
        english: The king told the queen everything.
  - id: bhut
    script: ভূত
    romanization: bhut
    english: ghost
    partOfSpeech: noun
    usageNote: A ghost story is *bhuter gôlpo*, and fear of ghosts is *bhuter bhôy*.
    culturalNote: Bengali ghosts come in many kinds, often live in trees and speak through their noses. The *mechho bhut* wants nothing but your fish.
    examples:
      - script: একটা ভূতের গল্প বলো।
        english: Tell me a ghost story.
      - script: ওই গাছে নাকি@glossary ভূত থাকে।
        english: They say a ghost lives in that tree.
  - id: shiyal
    script: শিয়াল
    romanization: shiyal
    english: jackal, fox
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: শেয়াল, romanization: sheyal }
    usageNote: The animal is strictly a jackal, though it is often translated as “fox.” Its howling is *ḍaka*, the same verb as a bird’s call.
    culturalNote: In folk tales he is the learned trickster who offers to teach the crocodile’s children and eats them one by one.
    examples:
      - script: রাতে <শিয়াল|শেয়াল> ডাকছিল।
        english: Jackals were howling in the night.
      - script: চালাক <শিয়াল|শেয়াল> বাঘকে বোকা বানাল।
        english: The clever jackal fooled the tiger.
  - id: juddho
    script: যুদ্ধ
    romanization: juddho
    english: war
    partOfSpeech: noun
    usageNote: To fight one is *juddho kôra*. It is also used of any daily struggle, such as boarding a crowded bus.
    culturalNote: In Bangladesh “the war” means the Liberation War of 1971, *muktijuddho*. Many families lost someone, so let elders choose how much to tell.
    examples:
      - script: যুদ্ধের সময় বাবা ছোট ছিলেন।
        english: Dad was a child during the war.
      - script: রোজ বাসে ওঠাই একটা যুদ্ধ!
        english: Just getting on the bus every day is a battle!
