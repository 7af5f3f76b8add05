Feature: Used code

  Scenario: An owner enters their join code a second time
    Given an owner has joined with their code
    When they enter the same code again
    Then the app shows "Code not valid"
