id: see_a_doctor
title: See a doctor
goal: Answer a doctor’s questions.
grammar: []
tip:
  title: You “show” the doctor.
  text: 'Seeing a doctor is *ḍaktar dêkhano*, so *ami ḍaktar dêkhabo* means “I’ll see a doctor.” Once inside, listen for short requests ending in *-un*, such as *mukh khulun*, “open your mouth.” Questions often have no verb: *bôyosh kôto?* is “how old are you?”'
words:
  - id: daktar
    script: ডাক্তার
    romanization: ḍaktar
    english: doctor
    partOfSpeech: noun
    usageNote: 'You go “near” a doctor: *ḍaktarer kachhe jawa*. The word is the same for women and men.'
    culturalNote: Many doctors see private patients in the evening, in an office known as a chamber. In West Bengal a male doctor is often addressed as *ḍaktarbabu*, and in Bangladesh as *ḍaktar shaheb*.
    examples:
      - script: ডাক্তার কখন আসবেন?
        english: When will the doctor come?
      - id: see_a_doctor_need_to_see_doctor
        script: আমাকে ডাক্তার দেখাতে হবে।
        english: I need to see a doctor.
  - id: mukh
    script: মুখ
    romanization: mukh
    english: mouth, face
    partOfSpeech: noun
    usageNote: 'Context chooses the meaning: *mukh khola* is opening your mouth, while *hat mukh dhowa* is washing your hands and face.'
    culturalNote: Good news calls for *mishṭi mukh*, a “sweet mouth.” The person with the new job or the new baby is the one who hands out the sweets.
    examples:
      - script: মুখটা একটু খুলুন।
        english: Open your mouth a little.
      - script: হাত মুখ ধুয়ে খেতে এসো।
        english: Wash up and come and eat.
  - id: chokh
    script: চোখ
    romanization: chokh
    english: eye
    partOfSpeech: noun
    usageNote: The singular serves for both eyes, as in *chokh bôndho korun*, “close your eyes.”
    culturalNote: A dearly loved child is the family’s *chokher moni*, the jewel of the eye, much like “the apple of my eye.”
    examples:
      - script: আপনার চোখ লাল কেন?
        english: Why are your eyes red?
      - script: চোখে কিছু একটা পড়েছে।
        english: There’s something in my eye.
  - id: boyosh
    script: বয়স
    romanization: bôyosh
    english: age
    partOfSpeech: noun
    usageNote: 'Ask “how much” someone’s age is: *apnar bôyosh kôto?* The answer is a number, with or without *bôchhor*.'
    culturalNote: Age decides who calls whom older brother or sister, so new friends may ask yours quite early. Of someone elderly, people gently say *bôyosh hoyechhe*, “age has come.”
    examples:
      - script: আপনার মেয়ের বয়স কত?
        english: How old is your daughter?
      - script: রিনা বয়সে আমার ছোট।
        english: Rina is younger than I am.
  - id: showa
    script: শোয়া
    romanization: showa
    english: to lie down
    partOfSpeech: verb
    usageNote: The o becomes u in many forms, such as *shute* and *shuye*. A doctor will say *shuye poṛun*, “lie down,” where *pôṛa*, “to fall,” only adds the sense of “down.”
    culturalNote: After a big lunch, a host may offer you a bed for a short rest. It is fine to accept, even on a daytime visit.
    examples:
      - script: এখানে শুয়ে পড়ুন।
        english: Lie down here.
      - script: আমি শুতে যাচ্ছি।
        english: I’m going to bed.
  - id: rokto
    script: রক্ত
    romanization: rôkto
    english: blood
    partOfSpeech: noun
    usageNote: 'Blood “falls” when you bleed: *rôkto poṛchhe*. Both donating blood and giving a sample are *rôkto dewa*.'
    culturalNote: Before an operation, families are often asked to find their own donors, so appeals for a blood group circulate among friends and coworkers.
    examples:
      - script: হাত থেকে@theke রক্ত পড়ছে।
        english: My hand is bleeding.
      - script: তানভীর আজ রক্ত দিয়েছে।
        english: Tanvir gave blood today.
  - id: porikkha
    script: পরীক্ষা
    romanization: porikkha
    english: test, exam
    partOfSpeech: noun
    usageNote: A doctor “does” a test, *porikkha kôra*, but a student “gives” an exam, *porikkha dewa*.
    culturalNote: School exams involve the whole household. Visits and trips are put off, and parents wait outside the gate until the paper ends.
    examples:
      - script: রক্ত পরীক্ষা করতে হবে।
        english: You need a blood test.
      - script: কাল আমার ছেলের পরীক্ষা।
        english: My son has an exam tomorrow.
exercises:
  - { type: listening, word: rokto, distractors: [rong, betha, shordi] }
  - { type: matching, words: [mukh, chokh, rokto, boyosh, gola] }
  - { type: flashcard, word: showa }
  - { type: multipleChoice, word: porikkha, optionLanguage: bengali, distractors: [shomoshsha, rokto, boyosh] }
  - type: listening
    sentence:
      script: চোখ বন্ধ করুন।
      english: Close your eyes. (polite)
    words: [chokh]
    distractors:
      - script: মুখ বন্ধ করুন।
        english: Close your mouth. (polite)
      - script: চোখ খুলুন।
        english: Open your eyes. (polite)
      - script: হাতটা দেখান।
        english: Show me your hand. (polite)
  - type: multipleChoice
    sentence: see_a_doctor_need_to_see_doctor
    words: [daktar]
    distractors:
      - script: আমি ডাক্তার দেখিয়েছি।
        english: I’ve seen a doctor.
      - script: আমি ডাক্তার হতে চাই।
        english: I want to be a doctor.
      - script: ডাক্তার এখনো আসেননি।
        english: The doctor hasn’t come yet.
  - type: fillBlank
    sentence:
      script: আপনার বয়স কত?
      english: How old are you? (polite)
    words: [boyosh]
    gap: কত
    distractors: [কখন, কোথায়, কেন]
  - type: fillBlank
    sentence:
      script: আমি একটু শুতে চাই।
      english: I want to lie down for a bit.
    words: [showa]
    gap: শুতে
    distractors: [শুয়ে, শুয়েছি]
  - type: sentenceBuilding
    sentence:
      script: কাল ডাক্তারের কাছে যাব।
      english: I’ll go to the doctor tomorrow.
    words: [daktar]
    placedTileCount: 1
    spareTiles: [ডাক্তারকে, গেলাম]
  - type: sentenceBuilding
    sentence:
      script: আজ রক্ত পরীক্ষা করতে হবে।
      english: I have to get a blood test today.
    words: [rokto, porikkha]
    placedTileCount: 1
    spareTiles: [করছি]
  - type: dialogue
    setting: In the doctor’s office
    turns:
      - speaker: doctor
        script: বসুন। বলুন, কী সমস্যা?
        english: Have a seat. Tell me, what’s the problem?
      - intent: Say that you have a fever and your eyes hurt
        word: chokh
        script: আমার জ্বর, আর চোখ ব্যথা করছে।
        english: I have a fever, and my eyes hurt.
        distractors:
          - script: আমার কাশি, আর গলা ব্যথা করছে।
            english: I have a cough, and my throat hurts.
          - script: আমার জ্বর, আর পেট ব্যথা করছে।
            english: I have a fever, and my stomach hurts.
      - speaker: doctor
        script: একটু শুয়ে পড়ুন, দেখি। একটা পরীক্ষা করতে হবে।
        english: Lie down a moment and let me look. We’ll need to do a test.
      - intent: Ask whether you have to give blood
        word: rokto
        script: রক্ত দিতে হবে?
        english: Do I have to give blood?
        distractors:
          - script: টাকা দিতে হবে?
            english: Do I have to pay?
          - script: মুখ খুলতে হবে?
            english: Do I have to open my mouth?
      - speaker: doctor
        script: হ্যাঁ, একটুখানি। চোখ বন্ধ করুন, এক মিনিটের কাজ!
        english: Yes, just a tiny bit. Close your eyes, it only takes a minute!
