id: report_an_accident
title: There’s been an accident
goal: Say who is hurt and get them to a hospital.
grammar: []
tip:
  title: Report it in the perfect.
  text: 'Something that has just happened and still matters takes the perfect: *durghôṭona hoyechhe*, “there’s been an accident.” For a sudden change, add *gechhe* to the *-e* form, as in *pa bhenge gechhe*, “the leg is broken.” The owner of the leg goes in the possessive: *onar pa*.'
words:
  - id: durghotona
    script: দুর্ঘটনা
    romanization: durghôṭona
    english: accident
    partOfSpeech: noun
    usageNote: It is *ghôṭona*, “event,” with *dur-*, “bad,” in front. Say that one has happened with *hoyechhe*.
    culturalNote: The news always uses this word, while people in the street just as often say “accident” in English. When you report one, name a nearby landmark.
    examples:
      - script: মোড়ে একটা দুর্ঘটনা হয়েছে।
        english: There’s been an accident at the corner.
      - script: দুর্ঘটনাটা কীভাবে হলো?
        english: How did the accident happen?
  - id: hashpatal
    script: হাসপাতাল
    romanization: hashpatal
    english: hospital
    partOfSpeech: noun
    usageNote: Take someone there with *hashpatale niye jawa*. Both the *sh* and the soft, dental *t* differ from English “hospital.”
    culturalNote: Relatives do much of the errand-running for a patient, from buying medicine to finding blood donors. Take a friend with you if you can.
    examples:
      - id: report_an_accident_hashpatal_1
        script: সবচেয়ে কাছের হাসপাতাল কোথায়?
        english: Where is the nearest hospital?
      - id: report_an_accident_hashpatal_2
        script: ওনাকে হাসপাতালে নিয়ে যেতে হবে।
        english: We have to take him to the hospital.
  - id: embulens
    script: অ্যাম্বুলেন্স
    romanization: êmbulens
    english: ambulance
    partOfSpeech: noun
    usageNote: Call one with *ḍaka*, the verb you use for a rickshaw or a doctor. The first vowel is the a of “cat.”
    culturalNote: Many are privately run and charge by the trip. In heavy traffic, people often take a patient in the nearest car or auto-rickshaw instead of waiting.
    examples:
      - script: কেউ একটা অ্যাম্বুলেন্স ডাকুন!
        english: Somebody call an ambulance! (polite)
      - script: অ্যাম্বুলেন্স জ্যামে পড়েছে।
        english: The ambulance is caught in traffic.
  - id: bhanga
    script: ভাঙা
    romanization: bhanga
    english: to break
    partOfSpeech: verb
    usageNote: '*bhenge gechhe* says that something broke without blaming anyone. Before a noun, *bhanga* means “broken.”'
    culturalNote: Sleep breaks when you wake, *ghum bhanga*, and a voice breaks when it goes hoarse. Modest learners say they speak *bhanga bhanga bangla*.
    examples:
      - id: report_an_accident_bhanga_1
        script: ওনার পা ভেঙে গেছে।
        english: His leg is broken.
      - script: গ্লাসটা কে ভাঙল?
        english: Who broke the glass?
  - id: oggan
    script: অজ্ঞান
    romanization: ôggan
    english: unconscious
    partOfSpeech: adjective
    usageNote: To faint is *ôggan hoye jawa*. Coming around is *gên fera*, “consciousness returning.”
    culturalNote: Bangladeshi newspapers warn of the “*ôggan* party,” thieves who offer travelers drugged snacks. Nobody minds if you politely refuse a stranger’s food on a bus.
    examples:
      - id: report_an_accident_oggan_1
        script: উনি হঠাৎ অজ্ঞান হয়ে গেছেন।
        english: She has suddenly fainted.
      - script: কতক্ষণ অজ্ঞান ছিলেন?
        english: How long were you unconscious? (polite)
  - id: shash
    script: শ্বাস
    romanization: shash
    english: breath
    partOfSpeech: noun
    usageNote: To breathe is *shash newa*, “to take breath.” A doctor may ask about *shashkôshṭo*, shortness of breath.
    culturalNote: Winter smog in Dhaka and Kolkata is hard on people with asthma, so carry your inhaler. In everyday talk you will also hear *nishshash* and *dôm*.
    examples:
      - id: report_an_accident_shash_1
        script: শ্বাস নিতে কষ্ট হচ্ছে।
        english: I’m having trouble breathing.
      - script: জোরে শ্বাস নিন।
        english: Take a deep breath. (polite)
  - id: ekkhuni
    script: এক্ষুনি
    romanization: ekkhuni
    english: immediately
    partOfSpeech: adverb
    synonyms: [ekhon, ebar, taratari, jore]
    usageNote: 'It is a more urgent *êkhon*. With the continuous it promises speed: *ekkhuni ashchhi*, “I’m coming right away.”'
    culturalNote: From a parent or a doctor it means this very second. From a friend who is still at home getting dressed, allow rather longer.
    examples:
      - id: report_an_accident_ekkhuni_1
        script: এক্ষুনি ডাক্তার ডাকুন!
        english: Call a doctor immediately! (polite)
      - script: বসো, আমি এক্ষুনি আসছি।
        english: Have a seat; I’ll be right back. (familiar)
exercises:
  - type: flashcard
    word: durghotona
  - type: listening
    sentence: report_an_accident_hashpatal_1
    words: [hashpatal]
    distractors:
      - script: সবচেয়ে বড় হাসপাতাল কোথায়?
        english: Where is the biggest hospital?
      - script: সবচেয়ে ভালো হাসপাতাল কোনটা?
        english: Which is the best hospital?
      - script: সবচেয়ে কাছের হোটেল কোথায়?
        english: Where is the nearest hotel?
  - type: multipleChoice
    word: oggan
    distractors: [klanto, obak, besto]
  - type: matching
    words: [embulens, bhanga, shash, ekkhuni, durghotona]
  - type: multipleChoice
    sentence: report_an_accident_shash_1
    words: [shash]
    distractors:
      - script: হাঁটতে খুব কষ্ট হচ্ছে।
        english: I’m having a lot of trouble walking.
      - script: শ্বাস নিতে কষ্ট হচ্ছে না।
        english: I’m not having trouble breathing.
      - script: কথা বলতে কষ্ট হচ্ছে।
        english: I’m having trouble speaking.
  - type: fillBlank
    sentence: report_an_accident_bhanga_1
    words: [bhanga]
    gap: ওনার
    distractors: [উনি, ওনাকে]
  - type: listening
    sentence: report_an_accident_ekkhuni_1
    words: [ekkhuni]
    distractors:
      - script: সকালে ডাক্তার ডাকুন!
        english: Call a doctor in the morning! (polite)
      - script: এক্ষুনি ডাক্তারের কাছে যান!
        english: Go to a doctor immediately! (polite)
      - script: এক্ষুনি ওষুধ আনুন!
        english: Bring the medicine immediately! (polite)
  - type: fillBlank
    sentence: report_an_accident_oggan_1
    words: [oggan]
    gap: গেছেন
    distractors: [গেছি, গেছ]
  - type: sentenceBuilding
    sentence: report_an_accident_hashpatal_2
    words: [hashpatal]
    placedTileCount: 2
    spareTiles: [গেছে]
  - type: dialogue
    setting: On the phone to the emergency line
    turns:
      - speaker: officer
        script: হ্যালো, বলুন। কী হয়েছে?
        english: Hello, go ahead. What has happened?
      - intent: Report an accident in front of the station
        word: durghotona
        sentence:
          script: স্টেশনের সামনে একটা দুর্ঘটনা হয়েছে।
          english: There’s been an accident in front of the station.
        distractors:
          - script: স্টেশনের সামনে একটা দোকানে আগুন লেগেছে।
            english: A shop in front of the station is on fire.
      - speaker: officer
        script: কেউ আহত হয়েছেন? কথা বলতে পারছেন?
        english: Is anyone injured? Are they able to speak?
      - intent: Say that one person is unconscious but breathing
        word: oggan
        sentence:
          script: একজন অজ্ঞান, তবে শ্বাস নিচ্ছেন।
          english: One person is unconscious, but breathing.
        distractors:
          - script: একজন অজ্ঞান, শ্বাস নিচ্ছেন না।
            english: One person is unconscious and not breathing.
          - script: একজন অসুস্থ, তবে কথা বলছেন।
            english: One person is sick, but talking.
      - speaker: officer
        script: ওনার পাশে থাকুন, লাইন কাটবেন না।
        english: Stay beside them, and don’t hang up.
      - intent: Agree, and ask for an ambulance at once
        word: embulens
        sentence:
          script: আচ্ছা। এক্ষুনি অ্যাম্বুলেন্স পাঠান!
          english: All right. Send an ambulance immediately! (polite)
        distractors:
          - script: আচ্ছা। এখন অ্যাম্বুলেন্স লাগবে না।
            english: All right. We don’t need an ambulance now.
