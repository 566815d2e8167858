id: tell_your_bengali_story
title: How you learned Bengali
goal: Explain how and why you learned the language.
grammar: []
tip:
  title: Say how it feels with jêno.
  text: 'After *mone hôy* or *mone hocchhe*, *jêno* means “as if”: *mone hôy jêno baṛitei achhi*, “it feels as if I’m at home.” With the simple present it can also make a wish: *shôbai jêno amar kôtha bojhe*, “may everyone understand me.” To tell your story, use the habitual past for how things were, *kichhui bujhtam na*, and the present for now.'
words:
  - id: bangali
    script: বাঙালি
    romanization: bangali
    english: Bengali (person)
    partOfSpeech: noun
    synonyms: [bangla]
    usageNote: It names the people, their food and their ways, while the language is *bangla*. “Like a Bengali” is *bangalir môto*.
    culturalNote: It includes Muslims, Hindus, Buddhists and Christians on both sides of the border. *bangladeshi* is a nationality, and not every Bangladeshi is Bengali.
    examples:
      - id: tell_your_bengali_story_bangali_1
        script: আমার অনেক বাঙালি বন্ধু আছে।
        english: I have a lot of Bengali friends.
      - script: আপনি তো একদম বাঙালি হয়ে গেছেন!
        english: You’ve become a real Bengali! (polite)
  - id: uccharon
    script: উচ্চারণ
    romanization: uccharon
    english: pronunciation
    partOfSpeech: noun
    usageNote: Add *kôra* for “to pronounce.” To check yourself, ask *uccharon ṭhik achhe?*
    culturalNote: Accents change from district to district, and people enjoy guessing where a speaker is from. Many children take recitation classes to polish theirs.
    examples:
      - script: আমার উচ্চারণ কি ঠিক হচ্ছে?
        english: Am I getting the pronunciation right?
      - id: tell_your_bengali_story_uccharon_2
        script: এই শব্দটা উচ্চারণ করা কঠিন।
        english: This word is hard to pronounce.
  - id: obbhash
    script: অভ্যাস
    romanization: obbhash
    english: habit, practice
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: অভ্যেস, romanization: obbhesh }
    usageNote: With *hoye jawa* it means getting used to something, and with *kôra*, practicing it. The person with the habit takes the possessive.
    culturalNote: Saying that you aren’t used to something is a polite way to decline chilies or a late dinner. It blames your habits and not the host’s.
    examples:
      - script: ঝাল খাওয়া <অভ্যাস|অভ্যেস> হয়ে গেছে।
        english: I’ve gotten used to eating spicy food.
      - id: tell_your_bengali_story_obbhash_2
        script: আমার ভোরে ওঠার <অভ্যাস|অভ্যেস> নেই।
        english: I’m not used to getting up at dawn.
  - id: obhiggota
    script: অভিজ্ঞতা
    romanization: obhiggôta
    english: experience
    partOfSpeech: noun
    usageNote: It covers both something you lived through and the experience on a résumé. An experience “happens” to you, with *hôwa*.
    culturalNote: It is a slightly formal word, at home in job interviews and travel writing. A friend who wants to hear about your trip will just ask *kêmon laglo?*, “how was it?”
    examples:
      - script: দারুণ একটা অভিজ্ঞতা হলো।
        english: That was a great experience.
      - script: ওঁর পড়ানোর অনেক অভিজ্ঞতা আছে।
        english: She has a lot of teaching experience.
  - id: ontoto
    script: অন্তত
    romanization: ôntoto
    english: at least
    partOfSpeech: adverb
    usageNote: Put it just before the amount or the thing you would settle for.
    culturalNote: It is a host’s last line of persuasion. If you won’t stay for a meal, you will be asked to have at least a cup of tea, and it is kind to accept.
    examples:
      - id: tell_your_bengali_story_ontoto_1
        script: রোজ অন্তত দশ মিনিট পড়ি।
        english: I study for at least ten minutes every day.
      - script: অন্তত এক কাপ চা খেয়ে যান।
        english: At least have a cup of tea before you go. (polite)
  - id: emon
    script: এমন
    romanization: êmon
    english: such, like this
    partOfSpeech: adjective
    synonyms: [temon, moto, jemon]
    usageNote: It is the “this” member of the set *kêmon*, *jêmon*, *têmon*. Follow it with *je* for “such … that.”
    culturalNote: '*êmon kichhu na*, “it’s nothing much,” is the modest reply when someone praises your effort or your gift.'
    examples:
      - script: এমন সুযোগ আর পাব না।
        english: I won’t get such a chance again.
      - id: tell_your_bengali_story_emon_2
        script: এমন বৃষ্টি আগে দেখিনি।
        english: I’ve never seen rain like this before.
  - id: jeno
    script: যেন
    romanization: jêno
    english: as if, so that (in wishes)
    partOfSpeech: conjunction
    synonyms: [jate]
    usageNote: For “as if,” it often follows *mone hôy*. In a wish or a warning, the verb is in the simple present, and *na* goes before it.
    culturalNote: 'Prayers and blessings are full of it, as in *shôbai jêno bhalo thake*, “may everyone be well.” After a question word it admits to a lapse: *ki jêno nam?*, “what was the name again?”'
    examples:
      - id: tell_your_bengali_story_jeno_1
        script: মনে হচ্ছে যেন স্বপ্ন দেখছি।
        english: It feels as if I’m dreaming.
      - script: কাল যেন দেরি না হয়।
        english: Make sure you aren’t late tomorrow.
exercises:
  - type: flashcard
    word: obhiggota
  - type: listening
    word: uccharon
    distractors: [obhijog, onushthan, obhinondon]
  - type: multipleChoice
    sentence: tell_your_bengali_story_bangali_1
    words: [bangali]
    distractors:
      - script: আমার অনেক বাংলা বই আছে।
        english: I have a lot of Bengali books.
      - script: আমার কোনো বাঙালি বন্ধু নেই।
        english: I don’t have any Bengali friends.
      - script: আমার অনেক বিদেশি বন্ধু আছে।
        english: I have a lot of foreign friends.
  - type: matching
    words: [obbhash, ontoto, emon, jeno, obhiggota]
  - type: multipleChoice
    sentence: tell_your_bengali_story_obbhash_2
    words: [obbhash]
    distractors:
      - script: আমার ভোরে ওঠার দরকার নেই।
        english: I don’t need to get up at dawn.
      - script: আমার ভোরে হাঁটার <অভ্যাস|অভ্যেস> আছে।
        english: I’m in the habit of walking at dawn.
      - script: আমার রাতে পড়ার <অভ্যাস|অভ্যেস> নেই।
        english: I’m not used to studying at night.
  - type: fillBlank
    sentence: tell_your_bengali_story_jeno_1
    words: [jeno]
    gap: যেন
    distractors: [যদিও, নইলে]
  - type: listening
    sentence: tell_your_bengali_story_ontoto_1
    words: [ontoto]
    distractors:
      - script: রোজ শুধু দশ মিনিট পড়ি।
        english: I study for only ten minutes every day.
      - script: রোজ অন্তত এক ঘণ্টা পড়ি।
        english: I study for at least an hour every day.
      - script: রোজ অন্তত দশ মিনিট হাঁটি।
        english: I walk for at least ten minutes every day.
  - type: fillBlank
    sentence: tell_your_bengali_story_emon_2
    words: [emon]
    gap: দেখিনি
    distractors: [দেখেননি, দেখব]
  - type: sentenceBuilding
    sentence: tell_your_bengali_story_uccharon_2
    words: [uccharon]
    placedTileCount: 1
    spareTiles: [করি]
  - type: dialogue
    setting: After dinner with Bimal
    turns:
      - speaker: bimal
        script: তোমার উচ্চারণ তো একদম বাঙালির মতো! আচ্ছা, পৃথিবীতে এত ভাষা থাকতে হঠাৎ বাংলা শিখতে গেলে কেন?
        english: Your pronunciation is just like a Bengali’s! Tell me, with so many languages in the world, whatever made you learn Bengali?
      - intent: Say that you have many Bengali friends and wanted to talk in their language
        word: bangali
        sentence:
          script: আমার অনেক বাঙালি বন্ধু আছে। ওদের <সাথে|সঙ্গে> ওদের ভাষায় কথা বলতে চেয়েছিলাম।
          english: I have a lot of Bengali friends. I wanted to talk with them in their language.
        distractors:
          - script: আমার অনেক বিদেশি ছাত্র আছে। ওদের ক্লাসে বাংলা কবিতা পড়াতে চেয়েছিলাম।
            english: I have a lot of foreign students. I wanted to teach Bengali poetry in their class.
      - speaker: bimal
        script: বাহ! কিন্তু শুরুতে নিশ্চয়ই খুব কঠিন লেগেছিল? আমরা তো এমন তাড়াতাড়ি কথা বলি যেন ট্রেন ছেড়ে দিচ্ছে!
        english: Wonderful! But it must have been very hard at the start? We talk so fast, it’s as if the train were leaving!
      - intent: Say that you understood nothing at first, but talked for at least ten minutes daily
        word: ontoto
        sentence:
          script: প্রথমে কিছুই বুঝতাম না। তবু রোজ অন্তত দশ মিনিট কথা বলতাম।
          english: At first I understood nothing. Even so, I’d talk for at least ten minutes every day.
        distractors:
          - script: প্রথমে সবই বুঝতাম। তাই রোজ শুধু দশ মিনিট বই পড়তাম।
            english: At first I understood everything. So I’d read for only ten minutes every day.
          - script: এখনো কিছুই বুঝি না। তবে কাল থেকে@theke অন্তত দশ মিনিট পড়ব।
            english: I still understand nothing. But from tomorrow I’ll study for at least ten minutes.
      - speaker: bimal
        script: ওটাই তো আসল@glossary কথা, <অভ্যাস|অভ্যেস>। এবার তোমাকে রবীন্দ্রনাথ পড়াব। তা, এখন বাংলা বলতে কেমন লাগে?
        english: 'That’s the real secret: practice. Next I’ll have you reading Rabindranath. So, how does it feel to speak Bengali now?'
      - intent: Say that it is a great experience, as if you were in your own home
        word: jeno
        sentence:
          script: দারুণ অভিজ্ঞতা! বাংলা বললে মনে হয় যেন নিজের বাড়িতেই আছি।
          english: It’s a great experience! When I speak Bengali, it feels as if I’m right at home.
        distractors:
          - script: কঠিন অভিজ্ঞতা! বাংলা বললে মনে হয় যেন স্কুলে পরীক্ষা দিচ্ছি।
            english: It’s a hard experience! When I speak Bengali, it feels as if I’m taking a test at school.
