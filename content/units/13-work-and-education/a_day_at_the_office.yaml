id: a_day_at_the_office
title: A day at the office
goal: Arrange a meeting with a colleague.
grammar: []
tip:
  title: Give the day first, then the hour.
  text: 'Time runs from large to small: *shombar shôkal dôshṭay* is “Monday morning at ten.” The day needs no word for “on,” but the hour takes the “at” ending. To say that you have an appointment, use the possessive with *achhe*: *amar miṭing achhe*.'
words:
  - id: miting
    script: মিটিং
    romanization: miṭing
    english: meeting
    partOfSpeech: noun
    forms:
      - { script: মিটিংয়ে, romanization: miṭinge, english: at the meeting }
      - { script: মিটিংয়ের, romanization: miṭinger, english: of the meeting }
    usageNote: You have one with *achhe* and hold one with *kôra*. *miṭinge achhi* means “I’m in a meeting.”
    culturalNote: Outside the office the word also means a political rally, and is often paired with *michhil*, a march.
    examples:
      - script: কাল দশটায় মিটিং আছে।
        english: There’s a meeting tomorrow at ten.
      - id: a_day_at_the_office_miting_2
        script: আমি এখন মিটিংয়ে আছি।
        english: I’m in a meeting now.
  - id: shombar
    script: সোমবার
    romanization: shombar
    english: Monday
    partOfSpeech: noun
    usageNote: 'Like every weekday it ends in *bar*, which is dropped in ranges: *shom theke shukro*, Monday to Friday.'
    culturalNote: Monday opens the working week in West Bengal, but in Bangladesh it is already the second day. Like the English name, it comes from a word for the moon.
    examples:
      - id: a_day_at_the_office_shombar_1
        script: সোমবার দেখা হবে।
        english: See you on Monday.
      - script: গত সোমবার অফিস বন্ধ ছিল।
        english: The office was closed last Monday.
  - id: brihoshpotibar
    script: বৃহস্পতিবার
    romanization: brihoshpotibar
    english: Thursday
    partOfSpeech: noun
    usageNote: 'Take it in pieces: *bri-hosh-po-ti-bar*. In quick speech you may hear the shorter *bishshudbar*.'
    culturalNote: In Bangladesh the weekend starts on Thursday evening, and the roads out of Dhaka fill up. Many Hindu households keep the day for the worship of Lakshmi.
    examples:
      - script: বৃহস্পতিবার আপনার সময় হবে?
        english: Will you have time on Thursday? (polite)
      - id: a_day_at_the_office_brihoshpotibar_2
        script: আমি বৃহস্পতিবার রাতে ফিরব।
        english: I’ll be back on Thursday night.
  - id: joruri
    script: জরুরি
    romanization: joruri
    english: urgent, important
    partOfSpeech: adjective
    usageNote: 'It goes before *kaj*, *kôtha* or *khôbor*, or stands alone as a question: *khub joruri?*'
    culturalNote: '*êkṭa joruri kaj achhe*, “I have something urgent to do,” is an accepted way to leave or decline without giving details.'
    examples:
      - id: a_day_at_the_office_joruri_1
        script: আমার একটা জরুরি কাজ আছে।
        english: I have something urgent to do.
      - script: এটা কি খুব জরুরি?
        english: Is this very urgent?
  - id: kagoj
    script: কাগজ
    romanization: kagoj
    english: paper
    partOfSpeech: noun
    usageNote: '*êkṭa kagoj* is one sheet or one document. A newspaper is *khôborer kagoj*, often cut to just *kagoj*.'
    culturalNote: Old newspapers are seldom thrown away. Households sell them by weight, and many return as the paper bags that hold street snacks.
    examples:
      - script: একটা সাদা কাগজ দিন@dewa।
        english: Please give me a blank sheet of paper.
      - script: বাবা খবরের কাগজ পড়ছেন।
        english: Dad is reading the newspaper.
  - id: kolom
    script: কলম
    romanization: kôlom
    english: pen
    partOfSpeech: noun
    usageNote: 'Writing “with” a pen takes *diye*: *kôlom diye*. The English “pen” is just as widely understood, especially in Kolkata.'
    culturalNote: '*kagoje-kôlome*, “in paper and pen,” describes what is true officially but perhaps not in practice.'
    examples:
      - id: a_day_at_the_office_kolom_1
        script: আপনার কলমটা একটু দেবেন?
        english: Could I borrow your pen? (polite)
      - script: কালো কলম দিয়ে@diye লিখুন।
        english: Please write with a black pen.
exercises:
  - type: listening
    word: brihoshpotibar
    distractors: [shombar, shukrobar, robibar]
  - type: matching
    words: [shombar, brihoshpotibar, shukrobar, robibar]
  - type: flashcard
    word: joruri
  - type: multipleChoice
    word: kagoj
    optionLanguage: bengali
    distractors: [kolom, boi, chabi]
  - type: multipleChoice
    word: kolom
    distractors: [kagoj, choshma, chamoch]
  - type: listening
    sentence: a_day_at_the_office_shombar_1
    words: [shombar]
    distractors:
      - script: বৃহস্পতিবার দেখা হবে।
        english: See you on Thursday.
      - script: সোমবার ক্লাস হবে।
        english: There will be class on Monday.
      - script: রবিবার দেখা হবে।
        english: See you on Sunday.
  - type: fillBlank
    sentence: a_day_at_the_office_miting_2
    words: [miting]
    gap: মিটিংয়ে
    distractors: [মিটিংয়ের, মিটিংটা]
  - type: sentenceBuilding
    sentence: a_day_at_the_office_joruri_1
    words: [joruri]
    placedTileCount: 2
    spareTiles: [আছি, সহজ]
  - type: fillBlank
    sentence: a_day_at_the_office_brihoshpotibar_2
    words: [brihoshpotibar]
    gap: ফিরব
    distractors: [ফিরলাম, ফিরবেন]
  - type: dialogue
    setting: A colleague stops at your desk
    turns:
      - speaker: colleague
        script: স্যাম, একটা জরুরি মিটিং করতে হবে। সোমবার পারবেন?
        english: Sam, we need to have an urgent meeting. Can you do Monday?
      - intent: Say that you are busy on Monday, and offer Thursday
        word: brihoshpotibar
        sentence:
          script: সোমবার ব্যস্ত আছি। বৃহস্পতিবার করি?
          english: I’m busy on Monday. Shall we do it on Thursday?
        distractors:
          - script: বৃহস্পতিবার ব্যস্ত আছি। সোমবার করি?
            english: I’m busy on Thursday. Shall we do it on Monday?
      - speaker: colleague
        script: ঠিক আছে, সকাল দশটায়। লিখে রাখুন।
        english: All right, at ten in the morning. Write it down.
      - intent: Ask to borrow her pen
        word: kolom
        sentence: a_day_at_the_office_kolom_1
        distractors:
          - script: আপনার কাগজটা একটু দেখাবেন?
            english: Could you show me your paper? (polite)
          - script: আমার কলমটা আপনি নেবেন?
            english: Will you take my pen? (polite)
      - speaker: colleague
        script: নিন। আগের দুটোও কিন্তু আপনার কাছে!
        english: Here. You still have the last two, you know!
