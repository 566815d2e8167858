id: 10
title: Body and health
shortTitle: Health
bengaliTitle: { script: শরীর, romanization: shorir }
description: Say what hurts, see a doctor and buy medicine.
icon: medkit
isFree: false
lessons:
  - say_what_hurts
  - feeling_unwell
  - see_a_doctor
  - at_the_pharmacy
  - get_well_soon
words:
  - id: oushodh
    script: ঔষধ
    romanization: oushôdh
    english: medicine (on signs)
    partOfSpeech: noun
    synonyms: [oshudh]
    usageNote: Read it on signs and packets, but say *oshudh* at the counter.
    culturalNote: This is the Sanskrit form of the word. Children meet it early, since it is one of very few common words that begin with the vowel letter *ou*.
    examples:
      - script: দোকানের ওপরে লেখা আছে ঔষধ।
        english: The sign above the shop says “medicine.”
      - script: ঔষধ মানে ওষুধ।
        english: “Oushôdh” means “oshudh,” medicine.
  - id: angul
    script: আঙুল
    romanization: angul
    english: finger, toe
    partOfSpeech: noun
    usageNote: On its own it is a finger. For a toe, say *payer angul*, “finger of the foot.”
    culturalNote: Many people count on the joints of their fingers with the tip of the thumb, which takes one hand well past five.
    examples:
      - script: আমার আঙুল কেটে গেছে।
        english: I’ve cut my finger.
      - script: পায়ের আঙুলে ব্যথা পেয়েছি।
        english: I’ve hurt my toe.
  - id: kan
    script: কান
    romanization: kan
    english: ear
    partOfSpeech: noun
    usageNote: Being hard of hearing is *kane kôm shona*. To “give ear,” *kan dewa*, is to take notice of what people say.
    culturalNote: Holding your own ears is a gesture of apology. Children know it as a schoolroom punishment, and adults do it playfully to say “never again.”
    examples:
      - script: বাচ্চাটার কানে ব্যথা।
        english: The child has an earache.
      - script: ওর কথায় কান দেবেন না।
        english: Pay no attention to what he says.
  - id: nak
    script: নাক
    romanization: nak
    english: nose
    partOfSpeech: noun
    usageNote: 'A blocked nose is “closed,” *nak bôndho*. When you snore, your nose “calls”: *nak ḍake*.'
    culturalNote: A snob is described as *nak ũchu*, high-nosed, and meddling is poking your nose in, just as in English.
    examples:
      - script: সর্দিতে নাক বন্ধ।
        english: My nose is blocked with a cold.
      - script: নাক দিয়ে@diye রক্ত পড়ছে।
        english: My nose is bleeding.
  - id: dat
    script: দাঁত
    romanization: dãt
    english: tooth
    partOfSpeech: noun
    searchTerms: [teeth]
    usageNote: Send the vowel through your nose. A dentist is simply a *dãter ḍaktar*, a tooth doctor.
    culturalNote: A proverb says that people don’t value their teeth while they still have them. It is quoted about anything appreciated too late.
    examples:
      - script: দাঁতে খুব ব্যথা।
        english: I have a bad toothache.
      - script: একজন ভালো দাঁতের ডাক্তার দরকার।
        english: I need a good dentist.
  - id: pith
    script: পিঠ
    romanization: piṭh
    english: back (of the body)
    partOfSpeech: noun
    usageNote: It means the upper and middle back. For lower back pain, people say *komor*, “waist.”
    culturalNote: When you bow to touch an elder’s feet, they may bless you with a hand on your head or your *piṭh*.
    examples:
      - script: সারাদিন বসে@boshe পিঠ ব্যথা করছে।
        english: My back hurts from sitting all day.
      - script: ব্যাগটা পিঠে@pith নাও।
        english: Put the bag on your back.
  - id: buk
    script: বুক
    romanization: buk
    english: chest
    partOfSpeech: noun
    usageNote: '*buke bêtha*, “pain in the chest,” is the phrase to say first at a hospital desk.'
    culturalNote: 'Strong feelings live here: pride makes the chest swell and grief makes it burst. After Eid prayers, men greet each other chest to chest.'
    examples:
      - script: বাবার বুকে ব্যথা হচ্ছে।
        english: Dad is having chest pain.
      - script: বাচ্চাটা মায়ের বুকে <ঘুমাচ্ছে|ঘুমোচ্ছে>।
        english: The baby is sleeping on its mother’s chest.
  - id: hatu
    script: হাঁটু
    romanization: hãṭu
    english: knee
    partOfSpeech: noun
    usageNote: The first vowel is nasal, as in *hãṭa*, “to walk.” “In the knee” is *hãṭute*.
    culturalNote: Flooded streets are measured against the body. *hãṭu pani* or *hãṭu jôl* means that the water is knee-deep.
    examples:
      - script: মায়ের হাঁটুতে ব্যথা।
        english: Mom has pain in her knee.
      - script: বাইরে হাঁটু পর্যন্ত <পানি|জল>।
        english: The water outside is up to the knees.
