id: 18
title: Opinions and preferences
shortTitle: Opinions
bengaliTitle: { script: মতামত, romanization: môtamôt }
description: Say what you love, how you feel and why you disagree.
icon: heart
isFree: false
lessons:
  - talk_about_hobbies
  - give_your_opinion
  - agree_and_disagree
  - say_how_you_feel
  - whichever_you_like
words:
  - id: futbol
    script: ফুটবল
    romanization: fuṭbôl
    english: soccer
    partOfSpeech: noun
    searchTerms: [football]
    usageNote: It always means soccer. Like other games it goes straight before *khêla*, with no ending.
    culturalNote: Kolkata is split between the clubs Mohun Bagan and East Bengal. During a World Cup, rooftops on both sides of the border fly the flags of Argentina and Brazil.
    examples:
      - script: আমরা বৃষ্টিতে ফুটবল খেলতাম।
        english: We used to play soccer in the rain.
      - script: আজ রাতে ফুটবল খেলা@glossary আছে।
        english: There’s a soccer match tonight.
  - id: natok
    script: নাটক
    romanization: naṭok
    english: play, drama
    partOfSpeech: noun
    usageNote: Watch one with *dêkha*. *naṭok kôra* is to act in a play, or to make a fuss.
    culturalNote: Dhaka and Kolkata both have lively theater groups. In Bangladesh the word also means a television drama, with many new ones released for Eid.
    examples:
      - script: চলো, একটা নাটক দেখতে যাই।
        english: Let’s go and see a play.
      - script: আর নাটক কোরো না!
        english: Stop being so dramatic!
  - id: dukkho
    script: দুঃখ
    romanization: dukkho
    english: sorrow
    partOfSpeech: noun
    synonyms: [koshto, betha]
    searchTerms: [sadness]
    usageNote: It is deeper than a passing *mon kharap*, and is the root of *dukkhito*, “sorry.” *dukkher* means “sad” of news or a song.
    culturalNote: It is often paired with *shukh*, happiness. To share *shukh-dukkher kôtha* with someone is to have a heart-to-heart.
    examples:
      - script: খবরটা শুনে খুব দুঃখ পেলাম।
        english: I was very sad to hear the news.
      - script: এটা একটা দুঃখের গান@gan।
        english: This is a sad song.
  - id: birokto
    script: বিরক্ত
    romanization: birôkto
    english: annoyed
    partOfSpeech: adjective
    usageNote: '*birôkto hôwa* is to get annoyed, and *birôkto kôra* is to bother someone.'
    culturalNote: “Am I bothering you?” is a polite start to a call. Said firmly, *birôkto korben na* tells a persistent stranger to leave you alone.
    examples:
      - script: আপনাকে একটু বিরক্ত করছি।
        english: Sorry to bother you (polite) for a moment.
      - script: দেরি দেখে@dekhe বাবা বিরক্ত হলেন।
        english: Dad got annoyed at the delay.
  - id: odbhut
    script: অদ্ভুত
    romanization: ôdbhut
    english: strange
    partOfSpeech: adjective
    usageNote: 'Alone it means “odd,” but before *shundôr* it is high praise: “wonderfully beautiful.”'
    culturalNote: A sharp *ôdbhut!* is what people mutter when someone cuts the line or behaves unreasonably.
    examples:
      - script: কাল রাতে একটা অদ্ভুত স্বপ্ন দেখলাম।
        english: I had a strange dream last night.
      - script: জায়গাটা অদ্ভুত সুন্দর।
        english: The place is wonderfully beautiful.
  - id: mittha
    script: মিথ্যা
    romanization: mittha
    english: lie, false
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: মিথ্যে, romanization: mitthe }
    usageNote: It is the opposite of *shotti*. To tell a lie, add *kôtha bôla* or just *bôla*.
    culturalNote: Accusing someone of lying is a serious insult, above all an elder. To question a fact, suggest that there has been a *bhul*, a mistake.
    examples:
      - script: আমি <মিথ্যা|মিথ্যে> বলছি না।
        english: I’m not lying.
      - script: খবরটা সত্যি নাকি <মিথ্যা|মিথ্যে>?
        english: Is the news true or false?
  - id: sroddha
    script: শ্রদ্ধা
    romanization: sroddha
    english: respect
    partOfSpeech: noun
    usageNote: '*sroddha kôra* is to look up to someone, who takes *-ke*. The first sound is a plain *s*.'
    culturalNote: It is the respect owed to parents, teachers and the dead. People show it in small ways, such as standing when an elder comes in.
    examples:
      - script: সবাই ওনাকে খুব শ্রদ্ধা করে@kôre।
        english: Everyone respects him greatly.
      - script: আপনার বাবাকে আমার শ্রদ্ধা জানাবেন।
        english: Please give my respects to your (polite) father.
