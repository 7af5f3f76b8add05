Feature: Block report

  Scenario: An admin shares the monthly report of one block
    Given a building with flats in Block A and Block B
    When the admin shares the monthly report for Block A
    Then the PDF opens in the share sheet
    And it lists only Block A flats
