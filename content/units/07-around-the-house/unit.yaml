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
    usageNote: Sitting “in” or “on” a chair is the same thing, *cheyare bôsha*. Sound the final *r*.
    culturalNote: When an older person comes into the room, younger people get up and offer their chair.
    examples:
      - script: এই চেয়ারে বসুন।
        english: Sit in this chair. (polite)
      - script: আরও দুটো চেয়ার লাগবে।
        english: We need two more chairs.
  - id: balish
    script: বালিশ
    romanization: balish
    english: pillow
    partOfSpeech: noun
    usageNote: This is the pillow for your head. A cushion on the sofa usually goes by the English word.
    culturalNote: Many beds also have a long bolster to hug while you sleep, called a *kolbalish* or *pashbalish*.
    examples:
      - script: আর একটা বালিশ দেবেন?
        english: Could you give me one more pillow? (polite)
      - script: চশমাটা বালিশের পাশে আছে।
        english: The glasses are next to the pillow.
  - id: moshari
    script: মশারি
    romanization: môshari
    english: mosquito net
    partOfSpeech: noun
    usageNote: You can hear *môsha*, “mosquito,” inside it. The verb for putting one up is *ṭangano*, “to hang.”
    culturalNote: The net is hung from four corners and tucked under the mattress each night. Whose turn it is to do this is a standing joke among married couples.
    examples:
      - script: রাতে মশারি লাগবে?
        english: Will you need a mosquito net at night?
      - script: বাচ্চাটা মশারির ভেতরে <ঘুমাচ্ছে|ঘুমোচ্ছে>।
        english: The baby is sleeping inside the mosquito net.
  - id: shaban
    script: সাবান
    romanization: shaban
    english: soap
    partOfSpeech: noun
    usageNote: '*êkṭa shaban* is one bar. To put soap on something, use *dewa*, “to give.”'
    culturalNote: Corner shops sell bath soap and a separate, harder bar for scrubbing clothes by hand, so say which you want.
    examples:
      - script: বাথরুমে সাবান নেই।
        english: There’s no soap in the bathroom.
      - script: একটা ভালো সাবান দিন@dewa।
        english: Give me a good bar of soap. (polite)
  - id: ayna
    script: আয়না
    romanization: ayna
    english: mirror
    partOfSpeech: noun
    usageNote: “In the mirror” is *aynay*. The glass that it is made of has a different name, *kãch*.
    culturalNote: At many Muslim weddings the couple sit under one veil and look at each other in a mirror, and the groom is asked what he sees.
    examples:
      - script: একটু আয়নায় দেখো@dêkho।
        english: Take a look in the mirror. (familiar)
      - script: আয়নাটা পরিষ্কার করতে হবে।
        english: The mirror needs cleaning.
  - id: shiri
    script: সিঁড়ি
    romanization: shĩṛi
    english: stairs
    partOfSpeech: noun
    usageNote: One word covers a single step and the whole staircase. Taking the stairs is *shĩṛi diye jawa*, “going by way of the stairs.”
    culturalNote: Older apartment buildings often have no elevator, so the stairs are where neighbors meet and catch up on the news.
    examples:
      - script: ছাদের সিঁড়িটা কোথায়?
        english: Where are the stairs to the roof?
      - script: সিঁড়িতে আলো নেই।
        english: There’s no light on the stairs.
  - id: gamchha
    script: গামছা
    romanization: gamchha
    english: thin cotton towel
    partOfSpeech: noun
    usageNote: The name comes from *ga*, “body,” and *mochha*, “to wipe.” A thick terry towel is a *towale* instead.
    culturalNote: Usually checked and often red, it dries quickly even in the monsoon. Farmers and rickshaw drivers also wear it as a head wrap or a sash.
    examples:
      - script: একটা পরিষ্কার গামছা দাও তো।
        english: Hand me a clean towel, would you? (familiar)
      - script: তোমার গামছা বারান্দায় আছে।
        english: Your towel is on the balcony. (familiar)
