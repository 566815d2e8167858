id: 1
title: Greetings and basics
shortTitle: Greetings
bengaliTitle: { script: শুভেচ্ছা, romanization: shubhecchha }
description: Say hello, be a good guest and take your leave.
icon: hand-left
isFree: true
lessons:
  - say_hello
  - yes_and_no
  - whats_this
  - come_in_and_sit
  - say_goodbye
words: []
