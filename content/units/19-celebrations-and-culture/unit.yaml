id: 19
title: Celebrations and culture
shortTitle: Celebrations
bengaliTitle: { script: উৎসব, romanization: utshôb }
description: Join in at Eid, Puja, New Year and a wedding.
icon: sparkles
isFree: false
lessons:
  - celebrate_eid
  - celebrate_puja
  - bengali_new_year
  - go_to_a_wedding
  - wish_a_happy_birthday
words:
  - id: joishtho
    script: জ্যৈষ্ঠ
    romanization: joishṭho
    english: Joishtho (second Bengali month)
    partOfSpeech: noun
    usageNote: The spelling looks daunting, but it has just two syllables. In village speech it often becomes *joshṭi*.
    culturalNote: From mid-May to mid-June mangoes, lychees and jackfruit ripen. Many Hindu families feast their sons-in-law on the day of *jamai shoshṭhi*.
    examples:
      - script: জ্যৈষ্ঠ মাসে আম পাওয়া যায়।
        english: Mangoes are available in Joishtho.
      - script: বৈশাখের পরে@pore জ্যৈষ্ঠ আসে।
        english: Joishtho comes after Boishakh.
  - id: ashar
    script: আষাঢ়
    romanization: ashaṛ
    english: Asharh (third Bengali month)
    partOfSpeech: noun
    usageNote: End it with a flap of the tongue. A far-fetched tale is an *ashaṛe gôlpo*, an “Asharh story.”
    culturalNote: The first month of the monsoon runs from mid-June to mid-July. It brings the ball-shaped *kôdom* flower and the chariot festival, *rôth*.
    examples:
      - script: আষাঢ় মাসে বর্ষা শুরু হয়।
        english: The monsoon begins in Asharh.
      - script: আজ আষাঢ়ের প্রথম দিন@din।
        english: Today is the first day of Asharh.
  - id: srabon
    script: শ্রাবণ
    romanization: srabon
    english: Srabon (fourth Bengali month)
    partOfSpeech: noun
    usageNote: It starts with a plain *s*. Paired as *ashaṛ-srabon*, it stands for the whole rainy season.
    culturalNote: Falling from mid-July to mid-August, it fills Tagore’s rain songs. He died on its twenty-second day, remembered each year as *baishe srabon*.
    examples:
      - script: শ্রাবণ মাসে সারাদিন বৃষ্টি হয়।
        english: It rains all day in Srabon.
      - script: শ্রাবণের আকাশ মেঘে ভরা@glossary।
        english: The Srabon sky is full of clouds.
  - id: bhadro
    script: ভাদ্র
    romanization: bhadro
    english: Bhadro (fifth Bengali month)
    partOfSpeech: noun
    usageNote: Keep the first vowel an *a*, since *bhôdro* means “polite.”
    culturalNote: Mid-August to mid-September is known for sticky heat, said to ripen the *tal* palm fruit, whose pulp is fried into sweet fritters.
    examples:
      - script: ভাদ্র মাসের গরমে খুব কষ্ট হয়।
        english: The heat of Bhadro is hard to bear.
      - script: ভাদ্র মাসেও নদী ভরা@glossary থাকে।
        english: The rivers are still full in Bhadro.
  - id: ashshin
    script: আশ্বিন
    romanization: ashshin
    english: Ashshin (sixth Bengali month)
    partOfSpeech: noun
    usageNote: Hold the *sh* long, with no w sound after it. “In Ashshin” is *ashshine*.
    culturalNote: This month of blue skies and fragrant *shiuli* flowers, mid-September to mid-October, usually brings Durga Puja.
    examples:
      - script: আশ্বিন মাসে দুর্গা <পূজা|পুজো> হয়।
        english: Durga Puja takes place in Ashshin.
      - script: আশ্বিনের আকাশ কী নীল!
        english: How blue the Ashshin sky is!
  - id: kartik
    script: কার্তিক
    romanization: kartik
    english: Kartik (seventh Bengali month)
    partOfSpeech: noun
    usageNote: It is also the name of a god, Durga’s handsome son, so add *mash* when you mean the month.
    culturalNote: The first morning mists come between mid-October and mid-November. Kali Puja usually falls then, with rows of lamps on the night of the new moon.
    examples:
      - script: কার্তিক মাসে একটু ঠান্ডা পড়ে@pôṛe।
        english: It gets a little cool in Kartik.
      - script: কার্তিকের শেষে গ্রামে যাব।
        english: I’ll go to the village at the end of Kartik.
  - id: dhol
    script: ঢোল
    romanization: ḍhol
    english: two-headed folk drum
    partOfSpeech: noun
    synonyms: [dhak]
    usageNote: Play it with *bajano*. It is smaller than the *ḍhak* and is struck on both ends.
    culturalNote: It drives folk songs, boat races and wedding processions. Someone who boasts is said to beat his own *ḍhol*.
    examples:
      - script: মেলায় ঢোল বাজছে।
        english: Drums are playing at the fair.
      - script: ঢোলের আওয়াজ শুনে সবাই নাচল।
        english: Everyone danced at the sound of the drum.
  - id: pitha
    script: পিঠা
    romanization: piṭha
    english: rice cake
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: পিঠে, romanization: piṭhe }
    usageNote: 'It names a whole family of cakes, steamed, fried or soaked in milk. The kind comes first: *bhapa* is the steamed one.'
    culturalNote: They belong to winter, when new rice and date-palm molasses arrive together. Families make them at home, and sidewalk stalls sell them hot at dusk.
    examples:
      - script: শীতের সকালে গরম <পিঠা|পিঠে@pitha> দারুণ লাগে।
        english: Hot rice cakes are wonderful on a winter morning.
      - script: আমাকে <পিঠা|পিঠে@pitha> বানানো শেখাবেন?
        english: Will you (polite) teach me to make rice cakes?
  - id: shongskriti
    script: সংস্কৃতি
    romanization: shôngskriti
    english: culture
    partOfSpeech: noun
    usageNote: Do not confuse it with *shôngskrito*, the Sanskrit language. The adjective “cultural” is *shangskritik*.
    culturalNote: It calls to mind songs, poetry and theater above all. Hardly a school or office celebration goes by without a cultural program.
    examples:
      - script: আমি বাংলার@glossary সংস্কৃতি জানতে চাই।
        english: I want to learn about the culture of Bengal.
      - script: গান@gan আমাদের সংস্কৃতির প্রাণ।
        english: Song is the soul of our culture.
