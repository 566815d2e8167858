id: 22
title: Fluency and dialogues
shortTitle: Fluency
bengaliTitle: { script: আড্ডা, romanization: aḍḍa }
description: Hold your own in long, natural conversations.
icon: ribbon
isFree: false
lessons:
  - keep_a_chat_going
  - tea_with_the_neighbors
  - clear_up_a_misunderstanding
  - tell_your_bengali_story
  - until_next_time
words:
  - id: nati
    script: নাতি
    romanization: nati
    english: grandson
    partOfSpeech: noun
    usageNote: It serves for a son’s son or a daughter’s son. Grandchildren together are *nati-natni*.
    culturalNote: Grandparents and grandchildren have a license to tease each other. A grandfather may even call his grandson *dadu* or *bhai*.
    examples:
      - script: আমার নাতি স্কুলে পড়ে@pôṛe।
        english: My grandson is in school.
      - script: উনি নাতিকে গল্প বলছেন।
        english: He is telling his grandson a story.
  - id: natni
    script: নাতনি
    romanization: natni
    english: granddaughter
    partOfSpeech: noun
    usageNote: Use it to talk about a granddaughter on either side. To her face, grandparents use her pet name.
    culturalNote: Grandmothers often help raise the children, oiling their hair and telling bedtime stories. Asking after an older person’s grandchildren is a sure way to start a conversation.
    examples:
      - script: তুলি@name অঞ্জলির নাতনি।
        english: Tuli is Anjali’s granddaughter.
      - script: আপনার নাতনির বয়স কত?
        english: How old is your granddaughter? (polite)
  - id: jamai
    script: জামাই
    romanization: jamai
    english: son-in-law
    partOfSpeech: noun
    usageNote: It is a daughter’s husband. In casual speech in Bangladesh, a woman may also use it for her own husband.
    culturalNote: A visiting son-in-law is fed so lavishly that *jamai ador* means any royal treatment. Hindu families give him his own feast day in early summer, Jamai Shashthi.
    examples:
      - script: অমিত এই বাড়ির জামাই।
        english: Amit is the son-in-law of this family.
      - script: জামাই আসছে, ইলিশ আনো!
        english: Our son-in-law is coming; get some hilsa! (familiar)
  - id: shomporko
    script: সম্পর্ক
    romanization: shômporko
    english: relationship
    partOfSpeech: noun
    usageNote: It covers family ties, friendship and romance. *shômporke* is “by relation” before a family term, and “about” after a topic.
    culturalNote: Bengalis like to work out exactly how two people are related, because the answer settles what they call each other.
    examples:
      - script: ওদের সম্পর্ক খুব ভালো।
        english: They have a very good relationship.
      - script: উনি সম্পর্কে আমার মামা।
        english: By relation, he is my maternal uncle.
  - id: prithibi
    script: পৃথিবী
    romanization: prithibi
    english: world, earth
    partOfSpeech: noun
    usageNote: It is both the planet and the world of people. “In the world” is *prithibite*.
    culturalNote: In everyday sayings you will also hear *duniya*. Running into someone unexpectedly brings the remark *prithibiṭa gol*, “the world is round.”
    examples:
      - script: পৃথিবীটা সত্যি খুব ছোট!
        english: It really is a small world!
      - script: আমি পুরো পৃথিবী ঘুরতে চাই।
        english: I want to travel the whole world.
  - id: shanti
    script: শান্তি
    romanization: shanti
    english: peace
    partOfSpeech: noun
    usageNote: It means peace of mind and quiet as well as the absence of war. *shantite* is “in peace.”
    culturalNote: People sigh *ki shanti!* on sitting down under a fan. Santiniketan, where Tagore founded his school, means “abode of peace.”
    examples:
      - script: গ্রামে গেলে মনে শান্তি পাই।
        english: I find peace of mind when I go to the village.
      - script: আমাকে একটু শান্তিতে <ঘুমাতে|ঘুমোতে> দাও।
        english: Let me sleep in peace for a bit. (familiar)
  - id: shadhinota
    script: স্বাধীনতা
    romanization: shadhinôta
    english: independence, freedom
    partOfSpeech: noun
    usageNote: It comes from *shadhin*, “free,” and applies to a country or a person. Independence Day is *shadhinôta dibôsh*.
    culturalNote: Bangladesh marks its independence on March 26, and India on August 15. So “before independence” points to 1971 in Dhaka and to 1947 in Kolkata.
    examples:
      - script: বাবার জন্ম স্বাধীনতার আগে।
        english: Dad was born before independence.
      - script: এই কাজে অনেক স্বাধীনতা আছে।
        english: There’s a lot of freedom in this job.
  - id: shagotom
    script: স্বাগতম
    romanization: shagôtom
    english: welcome
    partOfSpeech: interjection
    usageNote: The place takes *-e* or *-y*, and the person takes *-ke*. It is not the usual reply to thanks; for that, say *ṭhik achhe*.
    culturalNote: You will see it on gates and banners and hear it from announcers. At the door of a home, the welcome is *ashun, ashun*.
    examples:
      - script: বাংলাদেশে স্বাগতম!
        english: Welcome to Bangladesh!
      - script: আজকের অনুষ্ঠানে সবাইকে স্বাগতম।
        english: Welcome, everyone, to today’s program.
