id: understanding
order: 8
title: Slowing down and understanding
icon: ear
phrases:
  - id: phrase_speak_slowly
    script: একটু ধীরে ধীরে বলবেন?
    english: Could you speak more slowly?
    note: You will also hear *aste*, which can mean either “slowly” or “quietly.”
  - id: phrase_say_again
    script: আরেকবার বলবেন?
    english: Could you say that again?
  - id: phrase_did_not_understand
    script: দুঃখিত, বুঝতে পারিনি।
    english: Sorry, I didn’t understand.
  - id: phrase_understood
    script: এবার বুঝেছি, ধন্যবাদ।
    english: Now I understand, thank you.
  - id: phrase_a_little_bengali
    script: আমি অল্প অল্প বাংলা বলতে পারি।
    english: I speak a little Bengali.
  - id: phrase_speak_bengali_with_me
    script: আমি বাংলা শিখছি। আমার <সাথে|সঙ্গে> বাংলায় কথা বলবেন?
    english: I’m learning Bengali. Would you speak Bengali with me?
  - id: phrase_speak_english
    script: আপনি কি ইংরেজি বলতে পারেন?
    english: Do you speak English?
  - id: phrase_anyone_speak_english
    script: এখানে কেউ ইংরেজি জানেন?
    english: Does anyone here speak English?
  - id: phrase_speak_louder
    script: একটু জোরে বলবেন? শুনতে পাচ্ছি না।
    english: Could you speak up? I can’t hear.
  - id: phrase_simpler_words
    script: একটু সহজ করে@kore বলবেন?
    english: Could you say it more simply?
  - id: phrase_word_meaning
    script: এই কথাটার মানে@mane কী?
    english: What does this word mean?
  - id: phrase_name_in_bengali
    script: এটাকে বাংলায় কী বলে@bôle?
    english: What is this called in Bengali?
  - id: phrase_write_in_english_letters
    script: ইংরেজি অক্ষরে একটু লিখে দেবেন?
    english: Could you write it in English letters?
  - id: phrase_read_aloud
    script: আমি বাংলা পড়তে পারি না। এটা একটু পড়ে@poṛe শোনাবেন?
    english: I can’t read Bengali. Could you read this out to me?
  - id: phrase_number_in_english
    script: সংখ্যাটা ইংরেজিতে বলবেন?
    english: Could you say the number in English?
    note: Many people who speak no other English know its numbers.
  - id: phrase_yes_or_no
    script: শুধু হ্যাঁ বা না বলবেন?
    english: Could you just say yes or no?
  - id: phrase_said_it_right
    script: আমি কি ঠিক বললাম?
    english: Did I say that right?
  - id: phrase_correct_me
    script: ভুল বললে ঠিক করে@kore দেবেন।
    english: Please correct me if I say something wrong.
