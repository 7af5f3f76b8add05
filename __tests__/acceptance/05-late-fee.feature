Feature: Late fee

  Scenario: An admin waives the fee of a flat that missed the due day
    Given the late fee is ₹100 and the due day is 10
    When a flat is unpaid on day 11
    Then it has a ₹100 late fee
    When the admin waives the fee
    Then the dues drop by ₹100
