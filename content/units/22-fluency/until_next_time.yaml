id: until_next_time
title: Until next time
goal: Thank your hosts and say a proper farewell.
grammar: []
tip:
  title: Thank people by naming what they did.
  text: 'Among those close to you, a bare *dhonnobad* can sound distant. Say what you will remember: *apnader kôtha mone rakhbo*, “I’ll remember you all,” where *kôtha* after a possessive means “about.” Then leave as you did in your first unit, with *ashi*, and promise *abar ashbo*.'
words:
  - id: biday
    script: বিদায়
    romanization: biday
    english: farewell
    partOfSpeech: noun
    synonyms: [ashi_goodbye, allah_hafej, dekha_hobe, bhalo_thakben]
    usageNote: You “take” leave, *biday newa*, and your hosts “give” it, *biday dewa*. As you actually go out the door, say *ashi*.
    culturalNote: On its own it sounds final, and belongs to songs and speeches. A real farewell takes its time, moving from the living room to the stairs to the gate.
    examples:
      - id: until_next_time_biday_1
        script: এবার বিদায় নিতে হবে।
        english: Now it’s time to take my leave.
      - script: সবাই স্টেশনে বিদায় দিতে এসেছে।
        english: Everyone has come to the station to say farewell.
  - id: kritoggo
    script: কৃতজ্ঞ
    romanization: kritoggo
    english: grateful
    partOfSpeech: adjective
    usageNote: 'The person you are grateful to takes the possessive and *kachhe*: *apnar kachhe kritoggo*.'
    culturalNote: It is weighty enough for weeks of hospitality or help in a crisis. Expect a protest in reply, since family is not supposed to need thanking.
    examples:
      - id: until_next_time_kritoggo_1
        script: আমি আপনাদের কাছে কৃতজ্ঞ।
        english: I am grateful to you all. (polite)
      - script: একটু জানালে কৃতজ্ঞ থাকব।
        english: I’d be grateful if you would let me know.
  - id: jotno
    script: যত্ন
    romanization: jôtno
    english: care
    partOfSpeech: noun
    usageNote: Take care of something with the possessive and *jôtno newa*. *jôtno kore* means “with loving care.”
    culturalNote: Affection is more often shown than declared, by saving you the best piece of fish or hanging your mosquito net. Praising a host’s *jôtno* shows that you noticed.
    examples:
      - script: শরীরের যত্ন নেবেন।
        english: Take care of your health. (polite)
      - script: মা খুব যত্ন করে@kore খাওয়ালেন।
        english: Mom fed us with such loving care.
  - id: apon
    script: আপন
    romanization: apôn
    english: one’s own, close
    partOfSpeech: adjective
    synonyms: [nije]
    usageNote: '*apôn kore newa* is to make someone one of the family. With a relative it marks the closest tie: *apôn bhai* is a brother and not a cousin.'
    culturalNote: Its opposite is *pôr*, an outsider. If you are too formal, a host may ask in mock hurt, *amra ki pôr?*, “are we strangers?”
    examples:
      - script: আপনারা আমার আপন মানুষ।
        english: You are my own people. (polite)
      - script: তানভীর রিনার আপন ভাই।
        english: Tanvir is Rina’s own brother.
  - id: sriti
    script: স্মৃতি
    romanization: sriti
    english: memory
    partOfSpeech: noun
    usageNote: It is a memory that you keep; for the act of remembering, use *mone pôṛa*. The m in the spelling is silent.
    culturalNote: A parting gift is often pressed on you as a *sriti*, something to remember the giver by. It is a woman’s name too, usually spelled Smriti.
    examples:
      - script: এই বাড়িতে আমার অনেক স্মৃতি।
        english: I have so many memories in this house.
      - script: ছবিটা স্মৃতি হয়ে থাকবে।
        english: The photo will be something to remember this by.
  - id: mone_rakha
    script: মনে রাখা
    romanization: mone rakha
    english: to keep in mind
    partOfSpeech: verb
    synonyms: [mone_thaka, mone_pora]
    usageNote: 'This is remembering on purpose, so it can be a request: *mone rakhben*. When something stays with you by itself, use *mone thaka*.'
    culturalNote: '*amader mone rekho*, “remember us,” is often said at a long parting. The way to show that you have is a phone call at Eid, Bijoya or the New Year.'
    examples:
      - script: আমাকে মনে রাখবেন।
        english: Remember me. (polite)
      - script: এত নাম মনে রাখা কঠিন।
        english: It’s hard to remember so many names.
exercises:
  - type: listening
    word: sriti
    distractors: [shopno, golpo, upohar]
  - type: flashcard
    word: apon
  - type: multipleChoice
    word: kritoggo
    optionLanguage: bengali
    distractors: [dukkhito, obak, nishchit]
  - type: matching
    words: [biday, jotno, mone_rakha, sriti, apon]
  - type: listening
    sentence: until_next_time_biday_1
    words: [biday]
    distractors:
      - script: এবার বিশ্রাম নিতে হবে।
        english: Now it’s time to rest.
      - script: এবার ব্যাগ গোছাতে হবে।
        english: Now it’s time to pack.
      - script: কাল বিদায় নিয়েছি।
        english: I took my leave yesterday.
  - type: fillBlank
    sentence: until_next_time_kritoggo_1
    words: [kritoggo]
    gap: কাছে
    distractors: [চেয়ে@cheye, মতো]
  - type: sentenceBuilding
    sentence:
      script: নিজের শরীরের যত্ন নেবেন।
      english: Take care of your own health. (polite)
    words: [jotno]
    spareTiles: [নেব]
  - type: fillBlank
    sentence:
      script: আপনাদের কথা সবসময় মনে রাখব।
      english: I’ll always remember you all. (polite)
    words: [mone_rakha]
    gap: আপনাদের
    distractors: [আপনারা, আপনি]
  - type: sentenceBuilding
    sentence:
      script: আপনারা আমাকে আপন করে@kore নিয়েছেন।
      english: You have all made me one of your own. (polite)
    words: [apon]
    placedTileCount: 2
    spareTiles: [নিয়েছি]
  - type: dialogue
    setting: At the family’s gate, with the taxi waiting
    turns:
      - speaker: salma
        script: পাসপোর্ট, টিকিট সব নিয়েছ তো? এই ব্যাগে একটু খাবার দিলাম, রাস্তায় খেয়ে নিও। তুমি চলে@chole গেলে বাড়িটা খালি খালি লাগবে।
        english: You’ve got your passport, your ticket, everything? I’ve put a little food in this bag; eat it on the way. The house will feel so empty when you’re gone.
      - intent: Thank her for all the family’s care
        word: kritoggo
        sentence:
          script: আপনারা আমার এত যত্ন করেছেন! আমি সত্যি আপনাদের কাছে কৃতজ্ঞ।
          english: You have all taken such care of me! I am truly grateful to you. (polite)
        distractors:
          - script: আপনারা আমাকে এত খাবার দিয়েছেন! আমার ব্যাগে সত্যি আর জায়গা নেই।
            english: You have all given me so much food! There’s truly no more room in my bag. (polite)
      - speaker: karim
        script: আরে, এসব কী কথা! আপন মানুষকে কেউ ধন্যবাদ দেয়? এটা তোমারই বাড়ি@bari। দেশে গিয়ে আমাদের ভুলে@bhola যাবে না তো?
        english: Oh, what kind of talk is that! Does anyone thank their own family? This is your home. You won’t forget us when you’re back in your country, will you?
      - intent: Say that you are taking many memories and will remember them all your life
        word: mone_rakha
        sentence:
          script: এত স্মৃতি নিয়ে যাচ্ছি, ভুলব কীভাবে? আপনাদের কথা সারাজীবন মনে রাখব।
          english: I’m taking so many memories with me; how could I forget? I’ll remember you all my life. (polite)
        distractors:
          - script: এত মালপত্র নিয়ে যাচ্ছি, তুলব কীভাবে? আপনাদের একটু সাহায্য করতে হবে।
            english: I’m taking so much luggage with me; how will I lift it? You’ll have to help a little. (polite)
      - speaker: salma
        script: সাবধানে যেও, আর পৌঁছেই ফোন কোরো। বিদায় দিতে একদম মন চাইছে না। আবার কবে আসবে, বলো?
        english: Go carefully, and call as soon as you arrive. I can’t bear to say farewell. Tell me, when will you come again?
      - intent: Refuse to say farewell, promise to return next year and take your leave
        word: biday
        sentence:
          script: বিদায় বলব না, আগামী বছর আবার আসব। ভালো থাকবেন। এখন আসি@ashi_goodbye!
          english: I won’t say farewell; I’ll come again next year. Stay well. I’ll be off now! (polite)
        distractors:
          - script: এবার বিদায়, বোধহয় আর কখনো আসা হবে না। ভালো থাকবেন। এখন আসি@ashi_goodbye!
            english: This is farewell; I’ll probably never get to come again. Stay well. I’ll be off now! (polite)
