id: school_and_college
title: School and college
goal: Ask what and where someone studies.
grammar: []
tip:
  title: To study is to read, and to teach is to make someone read.
  text: '*pôṛa* means both “read” and “study,” and its partner *pôṛano* means “teach.” Listen for the extra a: *ami itihash poṛi* is “I study history,” but *ami itihash pôṛai* is “I teach history.” A teacher who is not present is *tini*, or *uni* in casual talk, and takes the same verb ending as *apni*.'
words:
  - id: skul
    script: স্কুল
    romanization: skul
    english: school
    partOfSpeech: noun
    usageNote: To attend a school is *skule pôṛa*, literally to read at it. Unlike the American “school,” it never means a university.
    culturalNote: Most schoolchildren wear uniforms. Families distinguish Bengali-medium from English-medium schools by the language of the lessons.
    examples:
      - script: আমার মেয়ে স্কুলে পড়ে@pora_read:pôṛe।
        english: My daughter goes to school.
      - script: আজ স্কুল বন্ধ।
        english: School is closed today.
  - id: bishshobiddaloy
    script: বিশ্ববিদ্যালয়
    romanization: bishshobiddalôy
    english: university
    partOfSpeech: noun
    usageNote: 'Say it in two parts: *bishsho*, world, and *biddalôy*, school. The name goes first, as in *ḍhaka bishshobiddalôy*.'
    culturalNote: The University of Calcutta dates from 1857 and the University of Dhaka from 1921. In casual talk students often use the English word, which Dhaka shortens to “varsity.”
    examples:
      - id: school_and_college_bishshobiddaloy_1
        script: আমি ঢাকা বিশ্ববিদ্যালয়ে পড়ি।
        english: I study at Dhaka University.
      - script: বিশ্ববিদ্যালয় এখান থেকে@theke কত দূর?
        english: How far is the university from here?
  - id: chhatro
    script: ছাত্র
    romanization: chhatro
    english: student
    partOfSpeech: noun
    forms:
      - { script: ছাত্রী, romanization: chhatri, english: female student }
    usageNote: 'A female student is *chhatri*, and *chhatro-chhatri* means students in general. The subject takes the possessive: *itihasher chhatro*.'
    culturalNote: Students led the 1952 movement for the Bengali language in Dhaka, and they remain a force in politics on both sides of the border.
    examples:
      - script: তানভীর খুব ভালো ছাত্র।
        english: Tanvir is a very good student.
      - script: আমি ইতিহাসের ছাত্রী।
        english: I’m a history student. (said by a woman)
  - id: bishoy
    script: বিষয়
    romanization: bishôy
    english: subject, topic
    partOfSpeech: noun
    usageNote: It covers both a school subject and a matter under discussion. *ei bishôye* means “about this.”
    culturalNote: Asking a child’s favorite subject is standard small talk for visiting adults, usually just after asking what grade the child is in.
    examples:
      - id: school_and_college_bishoy_1
        script: তোমার প্রিয় বিষয় কী?
        english: What is your favorite subject? (familiar)
      - script: এই বিষয়ে আমি কিছু জানি না।
        english: I don’t know anything about this.
  - id: itihash
    script: ইতিহাস
    romanization: itihash
    english: history
    partOfSpeech: noun
    usageNote: 'Whatever the history is of comes first, in the possessive: *bangladesher itihash*. To be good at the subject is *itihashe bhalo*.'
    culturalNote: Many family histories turn on 1947, when Bengal was partitioned, or 1971, the year of Bangladesh’s Liberation War. Let older people choose how much to tell.
    examples:
      - script: মিতা ইতিহাস পড়ায়@porano।
        english: Mita teaches history.
      - script: এই বাড়ির ইতিহাস জানেন?
        english: Do you know the history of this house? (polite)
  - id: porano
    script: পড়ানো
    romanization: pôṛano
    english: to teach
    partOfSpeech: verb
    usageNote: Use it for academic subjects; for a skill such as cooking or singing, say *shekhano*. The person taught takes *-ke*.
    culturalNote: Tutoring schoolchildren at home is the classic way for a university student to earn money, so *chhatro pôṛai* may describe a side job.
    examples:
      - script: আপনি কী পড়ান?
        english: What do you teach? (polite)
      - id: school_and_college_porano_2
        script: আমি বাচ্চাদের ইংরেজি পড়াই।
        english: I teach children English.
  - id: tini
    script: তিনি
    romanization: tini
    english: he, she (polite, not present)
    partOfSpeech: pronoun
    synonyms: [uni, o, she, ini]
    forms:
      - { script: তিনিও, romanization: tinio, english: he or she too (polite) }
      - { script: তাঁর, romanization: tãr, english: 'his, her (polite)' }
      - { script: তাঁকে, romanization: tãke, english: 'him, her (polite)' }
      - { script: তাঁরা, romanization: tãra, english: they (polite) }
      - { script: তাঁদের, romanization: tãder, english: 'their, them (polite)' }
    usageNote: It takes the same verb forms as *apni* and serves for men and women alike. The possessive *tãr* is nasal, unlike the ordinary *tar*.
    culturalNote: News reports, speeches and biographies use *tini* throughout. In relaxed conversation people often say *uni* even of someone who is absent.
    examples:
      - script: তিনি আমার শিক্ষক ছিলেন।
        english: He was my teacher.
      - script: আমি তাঁকে চিনি@chena।
        english: I know her.
exercises:
  - type: multipleChoice
    word: chhatro
    distractors: [shikkhok, bondhu, daktar]
  - type: flashcard
    word: bishshobiddaloy
  - type: matching
    words: [chhatro, bishoy, itihash, skul, shikkhok]
  - type: listening
    word: porano
    distractors: [lekha, shona, khela]
  - type: multipleChoice
    sentence: school_and_college_bishoy_1
    words: [bishoy]
    distractors:
      - script: তোমার প্রিয় শিক্ষক কে?
        english: Who is your favorite teacher? (familiar)
      - script: তোমার স্কুলের নাম কী?
        english: What is the name of your school? (familiar)
      - script: তোমার প্রিয় খাবার কী?
        english: What is your favorite food? (familiar)
  - type: fillBlank
    sentence: school_and_college_porano_2
    words: [porano]
    gap: পড়াই
    distractors: [পড়ি, পড়ান]
  - type: fillBlank
    sentence:
      script: তিনি স্কুলে ইতিহাস পড়ান।
      english: She teaches history at a school.
    words: [tini]
    gap: পড়ান
    distractors: [পড়াই, পড়াও, পড়েন]
  - type: sentenceBuilding
    sentence: school_and_college_bishshobiddaloy_1
    words: [bishshobiddaloy]
    placedTileCount: 1
    spareTiles: [পড়াই]
  - type: sentenceBuilding
    sentence:
      script: আমার ভাই ইতিহাসের ছাত্র।
      english: My brother is a history student.
    words: [chhatro, itihash]
    placedTileCount: 1
    spareTiles: [শিক্ষক, ছাত্রী]
  - type: dialogue
    setting: Tanvir is at home on a weekday morning
    turns:
      - intent: Ask Tanvir what he studies
        word: pora_read
        sentence:
          script: তানভীর, তুমি কী পড়ো?
          english: Tanvir, what do you study? (familiar)
        distractors:
          - script: তানভীর, তুমি কী পড়াও?
            english: Tanvir, what do you teach? (familiar)
      - speaker: tanvir
        script: ইতিহাস। ঢাকা বিশ্ববিদ্যালয়ে পড়ি।
        english: History. I’m at Dhaka University.
      - intent: Ask what his teacher is like
        word: shikkhok
        sentence:
          script: তোমার শিক্ষক কেমন?
          english: What is your teacher like? (familiar)
        distractors:
          - script: তোমার ছাত্ররা কেমন?
            english: What are your students like? (familiar)
          - script: তোমার শিক্ষক কোথায়?
            english: Where is your teacher? (familiar)
      - speaker: tanvir
        script: দারুণ পড়ান। কিন্তু তাঁর ক্লাস রোজ সকাল আটটায়!
        english: He teaches brilliantly. But his class is at eight every morning!
      - intent: Point out that it is already nine
        word: baja
        sentence:
          script: এখন তো নটা বাজে!
          english: But it’s nine o’clock now!
        distractors:
          - script: এখন তো সাতটা বাজে!
            english: But it’s seven o’clock now!
